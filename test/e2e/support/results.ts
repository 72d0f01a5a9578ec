import { routes } from '../../../core/contract';
import type { AnswerValue } from '../../../core/contract';
import { revisionOf } from '../../support/sampleExam';
import type { World } from '../../support/world';

/** A new candidate who has handed in these answers, which go by question id. */
export async function handInAs(
  world: World,
  testId: string,
  answers: Record<string, AnswerValue>,
  timeSpentSec: Record<string, number> = {},
) {
  const { user, call, attemptId, deviceId } = await world.enrol(testId);
  await call(routes.start, { attemptId, body: { deviceId } });
  const now = world.clock.now();
  const responses = Object.entries(answers).map(([id, value]) =>
    revisionOf({ id }, value, { updatedAt: now }),
  );
  await call(routes.submit, {
    attemptId,
    body: { deviceId, auto: false, submittedAt: now, responses, timeSpentSec },
  });
  return user;
}
