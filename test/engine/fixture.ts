import type { NewTest } from '../../dev/seed/records';
import { openExamRoom } from '../support/examRoom';
import type { ExamRoom } from '../support/examRoom';
import { sampleExam } from '../support/sampleExam';

export const exam = sampleExam();
export let room: ExamRoom;

beforeAll(async () => {
  room = await openExamRoom();
});
afterEach(() => room.collectPhones());
afterAll(() => room.world.stop());

/** A new candidate who has just pressed Start on a half-hour test. */
export async function beginExam(test: Partial<NewTest> = {}) {
  const { user, attemptId } = await room.assign({ sections: exam.sections, ...test });
  const phone = await room.phoneOf(user);
  const { endsAt } = (await phone.desk.start(attemptId)).schedule;
  await room.time.pass(0);
  return {
    user,
    attemptId,
    phone,
    // Functions, since each launch makes new services.
    sitting: () => phone.desk.sitting(attemptId)!,
    timeLeft: () => Math.max(endsAt - phone.services.clock.now(), 0),
  };
}
