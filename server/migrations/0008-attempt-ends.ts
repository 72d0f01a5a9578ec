export const attemptEnds = `
  -- When the last section closes: the deadline, or sooner if every section is timed.
  alter table attempts add column ends_at timestamptz;
  update attempts set ends_at = least(deadline, started_at + (
    select sum((section ->> 'timeLimitMin')::integer) * interval '1 minute'
    from tests, jsonb_array_elements(outline) as section
    where tests.id = test_id and kind = 'sectional'
    having every(section ->> 'timeLimitMin' is not null)
  )) where started_at is not null;
  alter table attempts add check ((started_at is null) = (ends_at is null));

  drop index attempts_deadline_idx, attempts_test_id_deadline_idx;
  create index on attempts (ends_at) where state = 'in_progress';
  create index on attempts (test_id, ends_at) where handed_in_at is null;
`;
