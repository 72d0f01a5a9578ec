export const oversight = `
  create table admin_actions (
    id bigint primary key generated always as identity,
    attempt_id uuid not null references attempts on delete cascade,
    admin_id uuid references users on delete set null,
    action text not null,
    at timestamptz not null
  );
  create index on admin_actions (attempt_id);
`;
