export const proctoring = `
  create table profile_photos (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    jpeg bytea not null,
    embedding bytea not null,
    created_at timestamptz not null,
    -- Set on a replacement: when the account's first photo was registered.
    first_registered_at timestamptz
  );
  create index on profile_photos (user_id);

  alter table users add column profile_photo_id uuid references profile_photos on delete set null;
  create index on users (profile_photo_id);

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
  create index on face_captures (profile_photo_id);

  -- A trigger, because a photo's last reference can also go by cascade, with its test.
  create function drop_unused_photo() returns trigger language plpgsql as $$
    begin
      delete from profile_photos
      where id = old.profile_photo_id
        and not exists (select from users where profile_photo_id = old.profile_photo_id)
        and not exists (select from face_captures where profile_photo_id = old.profile_photo_id);
      return null;
    end
  $$;
  create trigger drop_replaced_photo after update of profile_photo_id on users
    for each row execute function drop_unused_photo();
  create trigger drop_matched_photo after delete on face_captures
    for each row execute function drop_unused_photo();
`;
