import { sql } from 'kysely';
import { standingsByScore } from '../../../core/grading';
import type { Field, Standing } from '../../../core/grading';
import type { Context } from '../services';

/** How many rows may be appended to a test's ledger before a reader folds them. */
const MAX_UNFOLDED_ROWS = 100;

export interface LedgerReading extends Field {
  unfolded: number;
}

/** For a query on `results`, so that a score and the field around it come from one snapshot. */
export const fieldAroundResult = sql<LedgerReading>`(
  select json_build_object(
    'higher', coalesce(sum(count) filter (where score > results.score), 0),
    'lower', coalesce(sum(count) filter (where score < results.score), 0),
    'total', sum(count),
    'unfolded', count(*) filter (where not folded)
  )
  from score_counts where test_id = results.test_id
)`;

/**
 * Merges a test's ledger into one row a score, which changes no sum. One reader does it at a
 * time, and the others carry on without waiting.
 */
export async function foldIfLong(
  { db }: Context,
  testId: string,
  { unfolded }: LedgerReading,
): Promise<void> {
  if (unfolded > MAX_UNFOLDED_ROWS) {
    await sql`
      with taken as (
        delete from score_counts
        where test_id = ${testId}
          and (select pg_try_advisory_xact_lock(hashtextextended(${`score_counts ${testId}`}, 0)))
        returning test_id, score, count
      )
      insert into score_counts (test_id, score, count, folded)
      select test_id, score, sum(count), true from taken
      group by test_id, score having sum(count) <> 0`.execute(db);
  }
}

/** Rank and percentile for every score of a test. Callers withhold them until its window closes. */
export async function readStandings(
  { db }: Context,
  testId: string,
): Promise<Map<number, Standing>> {
  return standingsByScore(
    await db
      .selectFrom('scoreCounts')
      .select(['score', 'count'])
      .where('testId', '=', testId)
      .execute(),
  );
}
