export const attempts = `
  -- Assigning a candidate creates the row, so there can only ever be one attempt.
  create table attempts (
    id uuid primary key default gen_random_uuid(),
    test_id uuid not null references tests on delete cascade,
    user_id uuid not null references users on delete cascade,
    state text not null default 'not_started' check (
      state in ('not_started', 'checks_passed', 'in_progress', 'submitted', 'auto_submitted')
    ),
    assigned_at timestamptz not null,
    started_at timestamptz,
    deadline timestamptz,
    submitted_at timestamptz,
    -- Null on an attempt that the server closed and no phone has handed in yet.
    handed_in_at timestamptz,
    last_contact_at timestamptz,
    time_spent_sec jsonb not null default '{}',
    count_late boolean not null default true,
    count_after_hand_in boolean not null default false,
    proctor_fail_count integer not null default 0,
    face_fail_count integer not null default 0,
    -- Stands for a passed face check, until one device has used it to start.
    face_waived_at timestamptz,
    unique (test_id, user_id),
    check ((started_at is null) = (state in ('not_started', 'checks_passed'))),
    check ((started_at is null) = (deadline is null))
  ) with (fillfactor = 70);
  create index on attempts (user_id);
  create index on attempts (deadline) where state = 'in_progress';

  create table attempt_devices (
    attempt_id uuid not null references attempts on delete cascade,
    device_id uuid not null,
    camera_passed_at timestamptz,
    proctor_passed_at timestamptz,
    face_passed_at timestamptz,
    admitted_at timestamptz,
    primary key (attempt_id, device_id)
  );

  -- The newest revision of each question, for each device and kind of arrival.
  create table responses (
    attempt_id uuid not null references attempts on delete cascade,
    question_id uuid not null,
    device_id uuid not null,
    arrival text not null check (arrival in ('on_time', 'late', 'after_hand_in')),
    id uuid not null,
    counter integer not null,
    -- Unlike jsonb, json holds any string a keyboard or clipboard can produce.
    value json not null,
    attempted boolean not null,
    marked_for_review boolean not null,
    time_spent_sec integer not null,
    updated_at timestamptz not null,
    received_at timestamptz not null,
    primary key (attempt_id, question_id, device_id, arrival)
  ) with (fillfactor = 80);

  create table session_logs (
    attempt_id uuid not null references attempts on delete cascade,
    id uuid not null default gen_random_uuid(),
    event text not null,
    at timestamptz not null,
    primary key (attempt_id, id)
  );

  create table attempt_flags (
    attempt_id uuid not null references attempts on delete cascade,
    kind text not null,
    raised_at timestamptz not null,
    primary key (attempt_id, kind)
  );
`;
