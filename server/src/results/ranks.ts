import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { standingsByScore } from '../../../core/grading';
import type { Field, Standing } from '../../../core/grading';
import type { Context } from '../services';

/** Every reading of a rank adds up the test's score changes, so readers keep them few. */
const MAX_UNFOLDED_CHANGES = 200;

interface StoredField extends Field {
  unfolded: number;
}

function countScores(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`
    coalesce(sum(count) filter (where ${condition}), 0) + coalesce((
      select at_least from score_counts
      where test_id = results.test_id and ${condition} order by score limit 1
    ), 0)`;
}

/** For a query on `results`, so that a score and the field around it come from one snapshot. */
export const fieldAroundResult = sql<StoredField>`(
  select json_build_object(
    'higher', ${countScores(sql`score > results.score`)},
    'lower', ${countScores(sql`true`)} - (${countScores(sql`score >= results.score`)}),
    'total', ${countScores(sql`true`)},
    'unfolded', count(*)
  )
  from score_changes where test_id = results.test_id
)`;

export async function foldIfLong(
  { db }: Context,
  testId: string,
  { unfolded }: StoredField,
): Promise<void> {
  if (unfolded > MAX_UNFOLDED_CHANGES) {
    await sql`select fold_score_changes(${testId})`.execute(db);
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
      .unionAll(
        db.selectFrom('scoreChanges').select(['score', 'count']).where('testId', '=', testId),
      )
      .execute(),
  );
}
