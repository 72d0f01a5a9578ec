import { openExamRoom } from '../support/examRoom';
import { soakOneExam } from './soakOneExam';

/** Each has a server, a database and a clock of its own. */
const ROOMS = 3;

export async function soak(exams: number, seed: string) {
  const totals = { exams, lostAnswers: 0, wrongScores: 0 };
  const outcomes: Record<string, number> = {};
  const failedExams: number[] = [];
  let begun = 0;

  async function runRoom() {
    const room = await openExamRoom();
    try {
      while (begun < exams) {
        const number = ++begun;
        const { lostAnswers, wrongScores, state, flags } = await soakOneExam(
          room,
          `${seed} ${number}`,
        );
        totals.lostAnswers += lostAnswers;
        totals.wrongScores += wrongScores;
        [state, ...flags].forEach(outcome => (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1));
        if (lostAnswers + wrongScores > 0) {
          failedExams.push(number);
        }
      }
    } finally {
      await room.world.stop();
    }
  }

  await Promise.all(Array.from({ length: ROOMS }, runRoom));
  return { totals, outcomes, failedExams };
}
