export const oversight = `
  create table admin_actions (
    id bigint primary key generated always as identity,
    attempt_id uuid not null references attempts on delete cascade,
    admin_id uuid references users on delete set null,
    action text not null,
    at timestamptz not null
  );
  create index on admin_actions (attempt_id);

  -- These find a page of candidates, and the few who need help, without reading the rest.
  create index on attempts (test_id, state);
  create index on attempts (test_id) where proctor_fail_count > 0;
  create index on attempts (test_id) where face_fail_count > 0;
  create index on attempts (test_id, deadline) where handed_in_at is null;
  create index on attempt_flags (kind);
  create index on users (lower(coalesce(nullif(display_name, ''), email)), id);
  create index on users (id) where password_hash is not null and email_confirmed_at is null;

  create index on results (test_id);
  create index on users (deletion_requested_at) where deletion_requested_at is not null;
`;
