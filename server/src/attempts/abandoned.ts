import { GRACE_MS } from '../../../core/rules/limits';
import { scoreAttempt } from '../results/scoring';
import { inTransaction } from '../services';
import type { Context } from '../services';
import { lockAttemptAsServer, updateAttempt } from './attempts';

/**
 * Scores attempts whose phones have gone quiet, so that ranking can go ahead. It looks at
 * deadlines and not at a schedule of its own, so an outage only delays it.
 */
export async function closeAbandonedAttempts(context: Context): Promise<void> {
  const overdue = await context.db
    .selectFrom('attempts')
    .select('id')
    .where('state', '=', 'in_progress')
    .where('endsAt', '<', new Date(context.now - GRACE_MS))
    .execute();
  for (const { id } of overdue) {
    await inTransaction(context, transaction => closeUnlessHandedIn(transaction, id)).catch(
      (error: unknown) =>
        context.logger.error({ err: error, attemptId: id }, 'Could not close an abandoned attempt'),
    );
  }
}

async function closeUnlessHandedIn(context: Context, attemptId: string): Promise<void> {
  const attempt = await lockAttemptAsServer(context, attemptId);
  if (attempt.state === 'in_progress') {
    await scoreAttempt(
      context,
      await updateAttempt(context, attempt, {
        state: 'auto_submitted',
        submittedAt: attempt.endsAt,
      }),
    );
  }
}
