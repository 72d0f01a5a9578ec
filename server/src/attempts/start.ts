import { ApiError } from '../../../core/contract';
import type { KeyedPaper, Paper, StartedAttempt, routes } from '../../../core/contract';
import { outstandingChecks, requiredChecks } from '../../../core/rules/checks';
import { answeringEndsAt, deadlineFor } from '../../../core/rules/schedule';
import { SETTINGS_COLUMNS, settingsOf } from '../authoring/testColumns';
import type { Secrets } from '../secrets';
import type { Call } from '../transport/handler';
import { lockAttempt, requireEnterable, timesOf, updateAttempt } from './attempts';
import type { Attempt } from './attempts';
import { admitDevice, deviceStanding } from './devices';
import { raiseFlag } from './journal';
import { loadNewestRevisions } from './responses';

type StartCall = Call<typeof routes.start>;
type Started = Omit<StartedAttempt, 'paper' | 'responses'> & { testId: string };

export async function startAttempt(call: StartCall): Promise<Started> {
  const { db, now, params, body } = call;
  const { attemptId } = params;
  const locked = await lockAttempt(call, attemptId);
  const { testId } = locked;
  // The lock may have waited for an edit, and its statement saw the test as it was before.
  const { outline, ...settings } = await db
    .selectFrom('tests')
    .select([...SETTINGS_COLUMNS, 'outline'])
    .where('id', '=', testId)
    .executeTakeFirstOrThrow();
  const test = { ...settingsOf(settings), outline };
  const attempt = { ...locked, test };
  requireEnterable(attempt, now);
  await requireChecks(call, attempt);
  const isNewDevice = await admitDevice(call, attemptId, body.deviceId);
  if (isNewDevice && attempt.faceWaivedAt) {
    await updateAttempt(call, attempt, { faceWaivedAt: null });
  }

  if (attempt.startedAt) {
    if (isNewDevice) {
      await raiseFlag(call, attemptId, 'second_device');
    }
    return { attemptId, testId, ...timesOf(attempt) };
  }

  const started = await updateAttempt(call, attempt, {
    state: 'in_progress',
    startedAt: new Date(now),
    deadline: new Date(deadlineFor(test, now)),
    endsAt: new Date(answeringEndsAt(test, now)),
    lastContactAt: new Date(now),
  });
  return { attemptId, testId, ...timesOf(started) };
}

export async function attachPaper(
  call: StartCall,
  { testId, ...started }: Started,
): Promise<StartedAttempt> {
  const { admissions, papers, db, secrets, body, now } = call;
  const { attemptId, startedAt, deadline } = started;
  admissions.remember(call, attemptId, body.deviceId, { testId, startedAt, deadline });
  return {
    ...started,
    paper: shuffleTokens(await papers.ofStartedTest(db, testId), secrets),
    // Read afresh for a repeated call too, since another phone may have answered meanwhile.
    responses: startedAt === now ? [] : await loadNewestRevisions(call, attemptId),
  };
}

async function requireChecks(call: StartCall, attempt: Attempt): Promise<void> {
  const { test } = attempt;
  if (requiredChecks(test).length === 0) {
    return;
  }
  const { admitted, passedAt } = await deviceStanding(call, attempt, call.body.deviceId);
  const outstanding = outstandingChecks(test, passedAt, call.now);
  if (!admitted && outstanding.length > 0) {
    throw new ApiError('checks_required', 'Complete the pre-test checks on this device first.', {
      outstanding,
    });
  }
}

/** Authors list tokens in the order of their slots. The reply's schema drops the keys themselves. */
function shuffleTokens(paper: KeyedPaper, secrets: Secrets): Paper {
  const place = (token: { id: string }): Buffer => secrets.digest('token order', token.id);
  const sections = paper.sections.map(section => ({
    ...section,
    questions: section.questions.map(question =>
      question.type === 'drag'
        ? {
            ...question,
            tokens: question.tokens.toSorted((left, right) => place(left).compare(place(right))),
          }
        : question,
    ),
  }));
  return { ...paper, sections };
}
