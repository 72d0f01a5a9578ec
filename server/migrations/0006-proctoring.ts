export const proctoring = `
  create table profile_photos (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    jpeg bytea not null,
    embedding bytea not null,
    created_at timestamptz not null
  );
  create index on profile_photos (user_id);

  alter table users add column profile_photo_id uuid references profile_photos on delete set null;

  create table face_captures (
    id bigint primary key generated always as identity,
    attempt_id uuid not null references attempts on delete cascade,
    device_id uuid not null,
    profile_photo_id uuid not null references profile_photos on delete cascade,
    jpeg bytea not null,
    score double precision not null,
    captured_at timestamptz not null
  );
  create index on face_captures (attempt_id);
`;
