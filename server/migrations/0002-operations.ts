export const operations = `
  create table operations (
    op_id uuid primary key,
    user_id uuid references users on delete cascade,
    fingerprint bytea not null,
    sealed_outcome bytea not null,
    created_at timestamptz not null
  );
`;
