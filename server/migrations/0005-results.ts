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

  -- Ranks come from these two tables together. They name nobody and ignore a deleted result, so
  -- erasing an account moves no one else's rank.
  create table score_counts (
    test_id uuid not null references tests on delete cascade,
    score numeric(10, 2) not null,
    count integer not null,
    -- Attempts with this score or more, so that a rank is one look-up whatever the class's size.
    at_least integer not null,
    primary key (test_id, score)
  ) with (fillfactor = 50);

  -- Scoring only appends here, so a hall that submits at once waits on no shared row.
  create table score_changes (
    test_id uuid not null references tests on delete cascade,
    score numeric(10, 2) not null,
    count integer not null
  );
  create index on score_changes (test_id);

  create function record_score_change() returns trigger language plpgsql as $$
  begin
    if new.score is distinct from old.score then
      insert into score_changes values (new.test_id, new.score, 1);
      if tg_op = 'UPDATE' then
        insert into score_changes values (old.test_id, old.score, -1);
      end if;
    end if;
    return null;
  end $$;
  create trigger record_score_change after insert or update of score on results
    for each row execute function record_score_change();

  -- Folding moves no rank, so whoever finds another caller at it need not wait.
  create function fold_score_changes(test uuid) returns void language plpgsql as $$
  begin
    if pg_try_advisory_xact_lock(hashtextextended('score_counts ' || test, 0)) then
      with changes as (delete from score_changes where test_id = test returning score, count)
      insert into score_counts
      select test, score, sum(count), sum(sum(count)) over (order by score desc)
      from (
        select score, count from changes
        union all select score, count from score_counts where test_id = test
      ) as merged
      group by score
      on conflict (test_id, score) do update set count = excluded.count, at_least = excluded.at_least;
    end if;
  end $$;
`;
