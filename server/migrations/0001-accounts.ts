export const accounts = `
  create table institutions (
    id uuid primary key default gen_random_uuid(),
    name text not null
  );
  create unique index one_institution on institutions ((true));

  create table users (
    id uuid primary key default gen_random_uuid(),
    institution_id uuid not null references institutions,
    email text not null check (email = lower(email)),
    role text not null default 'candidate' check (role in ('candidate', 'proctor', 'admin')),
    display_name text not null default '',
    -- Null for an address that was assigned a test and has not registered.
    password_hash text,
    email_confirmed_at timestamptz,
    theme_pref text not null default 'system' check (theme_pref in ('system', 'light', 'dark')),
    deletion_requested_at timestamptz,
    unique (institution_id, email)
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    -- Counts refreshes; each refresh token names the generation it was issued for.
    generation integer not null default 0,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table mailed_codes (
    user_id uuid not null references users on delete cascade,
    purpose text not null check (purpose in ('confirm', 'reset')),
    code_hash bytea not null,
    expires_at timestamptz not null,
    primary key (user_id, purpose)
  );

  -- The columns are rate-limiter-flexible's. A whole hall counts on one row, so the table is
  -- unlogged: no sign-in waits for another's disk write, and a crash only restarts the counts.
  create unlogged table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;
