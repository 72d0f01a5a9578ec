import { routes } from '../../../core/contract';
import type { AssignedTest } from '../../../core/contract';
import { testStateAt } from '../../../core/rules/schedule';
import { SETTINGS_COLUMNS, settingsOf } from '../authoring/testColumns';
import { toInstant } from '../database/columns';
import { readHeadlines } from '../results/reading';
import { serve } from '../transport/handler';
import type { Handler, SignedInContext } from '../transport/handler';

export const timetableHandlers: Handler[] = [
  serve(routes.time, async () => ({})),
  serve(routes.assignedTests, async call => ({ tests: await assignedTests(call) })),
];

async function assignedTests(context: SignedInContext): Promise<AssignedTest[]> {
  const { db, caller, now } = context;
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .select(SETTINGS_COLUMNS)
    .select([
      'tests.outline',
      'attempts.testId',
      'attempts.id',
      'attempts.state',
      'attempts.endsAt',
    ])
    .where('attempts.userId', '=', caller.userId)
    .where('tests.institutionId', '=', caller.institutionId)
    .where('tests.published', '=', true)
    // Otherwise whoever registered an address first would get its exams.
    .where('users.emailConfirmedAt', 'is not', null)
    .orderBy('tests.windowStart')
    .execute();
  const headlines = await readHeadlines(context, caller.userId);
  return rows.map(row => ({
    ...settingsOf(row),
    id: row.testId,
    state: testStateAt(true, row.windowEnd.getTime(), now),
    outline: row.outline,
    attempt: {
      id: row.id,
      state: row.state,
      deadline: toInstant(row.endsAt),
    },
    result: headlines.get(row.id) ?? null,
  }));
}
