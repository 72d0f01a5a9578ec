import { isDeepStrictEqual } from 'node:util';
import { isApiError } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { section } from '../../dev/seed/questions';
import { closeAbandonedAttempts } from '../../server/src/attempts/abandoned';
import { endSessionsOf } from '../../server/src/sessions/sessions';
import type { Sitting } from '../../src/services/attempt/sitting';
import type { ExamRoom } from '../support/examRoom';
import { Phone } from '../support/phone';
import { sampleExam } from '../support/sampleExam';
import { badNetwork } from './badNetwork';
import { seededChance } from './chance';
import { pricedAnswers } from './pricedAnswers';
import type { PricedAnswer } from './pricedAnswers';

const MOST_STEPS = 2000;
const BLANK: PricedAnswer = [null, 0];

/** One unlucky candidate, from sign-in until the server has the hand-in and the phone knows it. */
export async function soakOneExam(room: ExamRoom, seed: string) {
  const { time, world } = room;
  const chance = seededChance(seed);
  const exam = sampleExam();
  const choices = pricedAnswers(exam, chance);
  const questions = Object.values(exam.questions);
  const { user, attemptId } = await room.assign({
    kind: chance.oneOf(['full', 'sectional'] as const),
    durationMin: 4,
    windowEnd: time.now() + 600 * MINUTE_MS,
    sections: [
      section('First', questions.slice(0, 3), 1),
      section('Second', questions.slice(3), chance.oneOf([2, null])),
    ],
  });

  const phone = new Phone(time, badNetwork(room.http, time, seededChance(`${seed} network`)));
  const fate = seededChance(`${seed} kills`);
  phone.shouldDie = () => fate.happens(0.003);
  phone.clockError = chance.oneOf([0, 0, 120, -120]) * MINUTE_MS;

  /** The last answer seen saved, and any tap since that the app died under: that one may go either way. */
  const acceptable = new Map(questions.map(({ id }) => [id, [BLANK]]));

  async function untilDoneOrDead(action: Promise<unknown>) {
    let finished = false;
    void Promise.allSettled([action]).then(() => (finished = true));
    await time.settle();
    while (!finished && phone.isRunning) {
      await time.pass(500);
    }
  }

  async function answerOne(sitting: Sitting) {
    const { sectionPhases } = sitting.state.getState();
    const { id } = chance.oneOf(
      sitting.questions.filter(placed => sectionPhases[placed.section.id] === 'open'),
    ).question;
    const choice = chance.oneOf(choices[id]);
    sitting.goTo(id);
    sitting.answer(id, choice[0]);
    if (chance.happens(0.2)) {
      sitting.setMarkedForReview(id, chance.happens(0.5));
    }
    await time.settle();
    acceptable.set(id, phone.isRunning ? [choice] : [...acceptable.get(id)!, choice]);
  }

  async function meetBadLuck() {
    if (chance.happens(0.15)) {
      phone.setConnected(chance.happens(0.65));
    }
    if (chance.happens(0.01)) {
      await endSessionsOf(world.context(), user.id);
    }
    if (chance.happens(0.02)) {
      await phone.sleepFor(chance.below(40_000));
    }
    if (chance.happens(0.005)) {
      // Long enough for the access token to expire and the server to close the attempt.
      phone.kill();
      await time.pass(16 * MINUTE_MS);
      await closeAbandonedAttempts(world.context());
    }
  }

  let started = false;
  let finished = false;

  /** If time runs out before the paper has arrived, My Tests offers to hand in without it. */
  async function startOrHandIn() {
    try {
      await phone.desk.start(attemptId);
    } catch (error) {
      if (isApiError(error, 'time_over')) {
        await phone.desk.handInWithoutCopy(attemptId);
      }
      finished = isApiError(error, 'already_submitted');
    }
  }

  for (let step = 0; step < MOST_STEPS && !finished; step++) {
    const sitting =
      phone.isRunning && phone.services.sessions.current && phone.desk.sitting(attemptId);
    started ||= Boolean(sitting);
    if (!phone.isRunning) {
      await untilDoneOrDead(phone.launch());
    } else if (!phone.services.sessions.current) {
      await untilDoneOrDead(room.signIn(phone, user));
    } else if (!started) {
      await untilDoneOrDead(startOrHandIn());
    } else if (!sitting || sitting.state.getState().result) {
      finished = true;
    } else if (!sitting.state.getState().handIn) {
      await (chance.happens(0.02) ? sitting.submit() : answerOne(sitting));
    }
    if (started) {
      await meetBadLuck();
    }
    await time.pass(chance.below(12_000));
  }
  phone.kill();
  // Whatever the network still holds gets its chance to do harm.
  await time.pass(2 * MINUTE_MS);

  const record = await room.recordOf(attemptId);
  const found = questions.map(({ id }) =>
    acceptable
      .get(id)!
      .find(([value]) =>
        isDeepStrictEqual(value, JSON.parse(JSON.stringify(record.answers[id] ?? null))),
      ),
  );
  const dueScore = questions.reduce(
    (sum, { id }, index) => sum + (found[index] ?? acceptable.get(id)![0])[1],
    0,
  );
  return {
    lostAnswers: found.filter(answer => !answer).length,
    wrongScores: Number(!record.handedInAt || record.score !== dueScore),
    state: record.state,
    flags: record.flags,
  };
}
