import { countedAnswers } from '../../core/rules/revisions';
import { loadRevisions } from '../../server/src/attempts/responses';
import type { World } from './world';

/** What PostgreSQL holds of an attempt. */
export async function attemptRecord(world: World, attemptId: string) {
  const { db } = world;
  const attempt = await db
    .selectFrom('attempts')
    .selectAll()
    .where('id', '=', attemptId)
    .executeTakeFirstOrThrow();
  const [revisions, flags, logs, result] = await Promise.all([
    loadRevisions(world.context(), attemptId),
    db
      .selectFrom('attemptFlags')
      .select('kind')
      .where('attemptId', '=', attemptId)
      .orderBy('kind')
      .execute(),
    db
      .selectFrom('sessionLogs')
      .select('event')
      .where('attemptId', '=', attemptId)
      .orderBy('at')
      .orderBy('event')
      .execute(),
    db.selectFrom('results').select('score').where('attemptId', '=', attemptId).executeTakeFirst(),
  ]);
  return {
    ...attempt,
    answers: Object.fromEntries(
      [...countedAnswers(revisions, attempt)].map(([id, { value }]) => [id, value]),
    ),
    flags: flags.map(({ kind }) => kind),
    events: logs.map(({ event }) => event),
    score: result?.score,
  };
}
