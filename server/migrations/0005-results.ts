export const results = `
  create table results (
    attempt_id uuid primary key references attempts on delete cascade,
    test_id uuid not null,
    score numeric(10, 2) not null,
    grading_pending boolean not null,
    -- The revision that staff grade, by question id.
    written_answers jsonb not null,
    summary jsonb not null
  );

  -- What keeps a test's ranks provisional. Both shrink to nothing once they are final.
  create index on results (test_id) where grading_pending;
  create index on attempts (test_id) where started_at is not null and handed_in_at is null;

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

  -- A ledger whose rows add up to how many attempts have each score. Scoring only appends, so a
  -- hall that submits at once waits on no shared row. It names nobody and ignores a deleted
  -- result, so erasing an account moves no one else's rank.
  create table score_counts (
    test_id uuid not null references tests on delete cascade,
    score numeric(10, 2) not null,
    count integer not null,
    -- Set on a row that sums earlier ones.
    folded boolean not null default false
  );
  create index on score_counts (test_id);

  create function count_score() returns trigger language plpgsql as $$
  begin
    if new.score is distinct from old.score then
      insert into score_counts values (new.test_id, new.score, 1);
      if tg_op = 'UPDATE' then
        insert into score_counts values (old.test_id, old.score, -1);
      end if;
    end if;
    return null;
  end $$;
  create trigger count_score after insert or update of score on results
    for each row execute function count_score();
`;
