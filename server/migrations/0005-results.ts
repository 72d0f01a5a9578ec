export const results = `
  create table results (
    attempt_id uuid primary key references attempts on delete cascade,
    test_id uuid not null,
    score numeric(10, 2) not null,
    grading_pending boolean not null,
    summary jsonb not null
  );

  -- A grade belongs to the text that was read, so an answer that arrives later is graded afresh.
  create table grades (
    attempt_id uuid not null references attempts on delete cascade,
    question_id uuid not null,
    revision_id uuid not null,
    marks numeric(6, 2) not null check (marks >= 0),
    graded_by uuid references users on delete set null,
    graded_at timestamptz not null,
    primary key (attempt_id, question_id, revision_id)
  );
`;
