import { penaltyOf, sumMarks } from '../rules/outline';
import { formatDuration } from '../text/duration';
import { counted, formatNumber } from '../text/words';
import type { Verdict } from './markAnswer';
import { judged, tally, worthOf } from './tally';
import type { MarkedQuestion, MarkedSection, Tally } from './tally';

const MAX_SENTENCES = 4;
/** A question stands out when it took this many times the others' pace, mark for mark. */
const SLOW_FACTOR = 3;
const SLOW_FLOOR_SEC = 60;

interface SectionTally extends Tally {
  name: string;
}

interface Review {
  questions: MarkedQuestion[];
  overall: Tally;
  sections: SectionTally[];
}

/**
 * Two to four sentences, what went well first. They speak of sections and totals, and name a
 * question only for its time, because others may still be sitting the test.
 */
export function composeFeedback(sections: MarkedSection[]): string[] {
  const questions = sections.flatMap(section => section.questions);
  const review = {
    questions,
    overall: tally(questions),
    sections: sections.map(section => ({ ...tally(section.questions), name: section.name })),
  };
  return [whatWentWell, whereMarksWent, negativeMarking, leftUnanswered, spreadOfTime]
    .flatMap(observe => observe(review) ?? [])
    .slice(0, MAX_SENTENCES);
}

function whatWentWell({ questions, overall, sections }: Review): string | null {
  if (overall.score > 0 && marksMissed(overall) === 0) {
    return `You earned ${outOf(overall)}, without a single slip.`;
  }
  const best = strongestOf(sections);
  if (best && sections.length > 1) {
    return `Your best work was in ${best.name}, where you earned ${outOf(best)}.`;
  }
  if (overall.correct > 0) {
    return `You earned full marks on ${overall.correct} of ${counted(overall.attempted, 'marked answer')}.`;
  }
  const partMarks = tally(judged(questions, 'partial')).score;
  if (partMarks > 0) {
    return `You picked up ${counted(partMarks, 'mark')} for partly right work, which is something to build on.`;
  }
  const answered = questions.length - judged(questions, 'unanswered').length;
  const outlook = overall.pendingMarks
    ? `your written work can still earn up to ${counted(overall.pendingMarks, 'mark')}`
    : 'going over the material while it is fresh will pay off next time';
  return answered > 0
    ? `You took on ${answered} of ${counted(questions.length, 'question')}, and ${outlook}.`
    : null;
}

function whereMarksWent({ overall, sections }: Review): string | null {
  const weakest = greatest(sections, marksMissed);
  if (!weakest || sections.length === 1 || overall.attempted === 0 || marksMissed(weakest) === 0) {
    return null;
  }
  const subject = weakest === strongestOf(sections) ? 'That section also' : weakest.name;
  return `${subject} has the most to win back, ${counted(marksMissed(weakest), 'mark')}, so start your revision there.`;
}

function negativeMarking({ questions, overall }: Review): string | null {
  const penaltiesOf = (verdict: Verdict): number[] =>
    judged(questions, verdict).flatMap(({ question }) => penaltyOf(question) || []);
  const paid = penaltiesOf('wrong');
  const escaped = penaltiesOf('correct');
  // Unless each size of penalty was both paid and escaped, the sum could point at its questions.
  const namesNoQuestion = [...new Set([...paid, ...escaped])].every(
    penalty => paid.includes(penalty) && escaped.includes(penalty),
  );
  return paid.length > 0 && (namesNoQuestion || overall.correct === 0)
    ? `Negative marking cost you ${counted(sumMarks(paid), 'mark')}, so rule out an option or two before you guess.`
    : null;
}

function leftUnanswered({ questions }: Review): string | null {
  const skipped = judged(questions, 'unanswered');
  if (skipped.length === 0) {
    return null;
  }
  const riskFree = skipped.filter(({ question }) => penaltyOf(question) === 0).length;
  const which = riskFree === skipped.length ? 'there' : `on ${riskFree} of them`;
  const advice =
    riskFree > 0
      ? `a try ${which} would have cost nothing`
      : 'marking a question for review helps you come back to it';
  return `You left ${counted(skipped.length, 'question')} worth ${counted(worthOf(skipped), 'mark')} unanswered; ${advice}.`;
}

function spreadOfTime({ questions, overall }: Review): string {
  const total = questions.reduce((sum, { seconds }) => sum + seconds, 0);
  const slowest = greatest(questions, ({ seconds }) => seconds);
  if (!slowest || total === 0) {
    return 'No time was recorded on any question, so this attempt says nothing about your pace.';
  }
  if (questions.length === 1) {
    return `You spent ${formatDuration(total)} on the question.`;
  }
  const { seconds, question } = slowest;
  const othersPace = (total - seconds) / (overall.totalMarks - question.marks);
  const number = questions.indexOf(slowest) + 1;
  return seconds >= Math.max(SLOW_FLOOR_SEC, SLOW_FACTOR * othersPace * question.marks)
    ? `Question ${number} took ${formatDuration(seconds)} of your ${formatDuration(total)}; when one holds you up, move on and come back to it.`
    : `You spent ${formatDuration(total)} on ${questions.length} questions, and none held you for more than ${formatDuration(seconds)}.`;
}

function strongestOf(sections: SectionTally[]): SectionTally | undefined {
  return greatest(
    sections.filter(section => section.score > 0),
    section => section.score / marksDecided(section),
  );
}

function marksDecided({ totalMarks, pendingMarks }: Tally): number {
  return sumMarks([totalMarks, -pendingMarks]);
}

function marksMissed(part: Tally): number {
  return sumMarks([marksDecided(part), -part.score]);
}

function outOf(part: Tally): string {
  const soFar = part.pendingMarks > 0 ? ' graded so far' : '';
  return `${formatNumber(part.score)} of ${counted(marksDecided(part), 'mark')}${soFar}`;
}

function greatest<Item>(items: Item[], sizeOf: (item: Item) => number): Item | undefined {
  const sizes = items.map(sizeOf);
  return items[sizes.indexOf(Math.max(...sizes))];
}
