import type { AnswerValue, Revision } from '../../../core/contract';
import { isAttempted } from '../../../core/rules/answers';
import type { SittingStage, SittingState, Tally } from './types';

export function stageOf({ handIn, result }: SittingState): SittingStage {
  if (result) {
    return 'done';
  }
  return handIn ? 'handing_in' : 'answering';
}

export function isWaitingForOtherDevice({ awaitsOtherDevice, handIn }: SittingState): boolean {
  return awaitsOtherDevice && !handIn?.otherDeviceGone;
}

export function isAnyAnswering(stages: Record<string, SittingStage>): boolean {
  return Object.values(stages).includes('answering');
}

export function answerTo({ answers }: SittingState, questionId: string): AnswerValue {
  return answers[questionId]?.revision.value ?? null;
}

export function unsentRevisions({ answers }: SittingState): Revision[] {
  return Object.values(answers)
    .filter(answer => answer.delivery === 'unsent')
    .map(answer => answer.revision);
}

export function tallyOf(answers: SittingState['answers']): Tally {
  const tally: Tally = { answered: 0, marked: 0, unsent: 0 };
  for (const { revision, delivery } of Object.values(answers)) {
    tally.answered += Number(isAttempted(revision.value));
    tally.marked += Number(revision.markedForReview);
    tally.unsent += Number(delivery === 'unsent');
    if (delivery === 'refused') {
      tally.firstRefusedId ??= revision.questionId;
    }
  }
  return tally;
}
