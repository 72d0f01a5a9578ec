import type { ProctoredTest } from '../../../core/contract';
import { fullTimeMin } from '../../../core/rules/schedule';
import { SETTINGS_COLUMNS, settingsOf } from '../authoring/testColumns';
import type { SignedInContext } from '../transport/handler';

/** The published tests whose code can still be used, soonest first. */
export async function proctoredTests({
  db,
  caller,
  now,
}: SignedInContext): Promise<ProctoredTest[]> {
  const rows = await db
    .selectFrom('tests')
    .leftJoin('attempts', 'attempts.testId', 'tests.id')
    .select(['tests.id', 'tests.outline', ...SETTINGS_COLUMNS])
    .select(({ fn }) => fn.count<number>('attempts.id').as('candidateCount'))
    .where('tests.institutionId', '=', caller.institutionId)
    .where('tests.published', '=', true)
    .where('tests.proctorRequired', '=', true)
    .where('tests.windowEnd', '>', new Date(now))
    .groupBy('tests.id')
    .orderBy('tests.windowStart')
    .execute();
  return rows.map(row => ({
    ...settingsOf(row),
    id: row.id,
    durationMin: fullTimeMin(row),
    candidateCount: row.candidateCount,
  }));
}
