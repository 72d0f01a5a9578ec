import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import { ApiError } from '../../../core/contract';
import type { TestSettings } from '../../../core/contract';
import { windowPhase } from '../../../core/rules/schedule';
import type { AttemptTimes } from '../../../core/rules/schedule';
import { SETTINGS_COLUMNS, settingsOf } from '../authoring/testColumns';
import type { Database, Tables } from '../database/database';
import type { Context } from '../services';
import type { SignedInContext } from '../transport/handler';

export interface Attempt extends Selectable<Tables['attempts']> {
  test: TestSettings;
}

type AttemptQuery = SelectQueryBuilder<Tables, 'attempts' | 'tests' | 'users', object>;

/** A candidate's own attempt, or for an admin any in the institution. */
export function findAttempt(context: SignedInContext, attemptId: string): Promise<Attempt> {
  return fetchAttempt(visibleAttempt(context, attemptId));
}

/** Whatever changes an attempt or its result holds this lock, so changes happen one at a time. */
export function lockAttempt(context: SignedInContext, attemptId: string): Promise<Attempt> {
  return fetchAttempt(visibleAttempt(context, attemptId).forNoKeyUpdate('attempts'));
}

export function lockAttemptAsServer({ db }: Context, attemptId: string): Promise<Attempt> {
  return fetchAttempt(attemptById(db, attemptId).forNoKeyUpdate('attempts'));
}

export async function updateAttempt(
  { db }: Context,
  attempt: Attempt,
  changes: Updateable<Tables['attempts']>,
): Promise<Attempt> {
  const row = await db
    .updateTable('attempts')
    .set(changes)
    .where('id', '=', attempt.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, test: attempt.test };
}

export function timesOf({
  startedAt,
  deadline,
  endsAt,
}: Attempt): AttemptTimes & { endsAt: number } {
  if (!startedAt || !deadline || !endsAt) {
    throw new ApiError('not_started', 'This test has not been started.');
  }
  return { startedAt: startedAt.getTime(), deadline: deadline.getTime(), endsAt: endsAt.getTime() };
}

/** Refuses unless a device could enter the exam now: what Start and every pre-test check need. */
export function requireEnterable(attempt: Attempt, now: number): void {
  if (attempt.handedInAt) {
    throw new ApiError('already_submitted', 'You have already submitted this test.');
  }
  if (attempt.endsAt && now >= attempt.endsAt.getTime()) {
    throw new ApiError('time_over', 'Your time for this test is over.');
  }
  const phase = windowPhase(attempt.test, now);
  if (phase === 'upcoming') {
    throw new ApiError('window_not_open', 'This test has not opened yet.');
  }
  if (phase === 'closed') {
    throw new ApiError('window_closed', 'This test has closed.');
  }
}

function attemptById(db: Database, attemptId: string): AttemptQuery {
  return db
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .where('attempts.id', '=', attemptId);
}

function visibleAttempt({ db, caller }: SignedInContext, attemptId: string): AttemptQuery {
  const inInstitution = attemptById(db, attemptId).where(
    'tests.institutionId',
    '=',
    caller.institutionId,
  );
  return caller.role === 'admin'
    ? inInstitution
    : inInstitution
        .where('users.id', '=', caller.userId)
        .where('users.emailConfirmedAt', 'is not', null)
        .where('tests.published', '=', true);
}

async function fetchAttempt(query: AttemptQuery): Promise<Attempt> {
  const row = await query
    .selectAll('attempts')
    .select(SETTINGS_COLUMNS)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'This test is no longer available.'));
  return { ...row, test: settingsOf(row) };
}
