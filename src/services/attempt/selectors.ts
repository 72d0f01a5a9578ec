import type { Revision } from '../../../core/contract';
import type { SittingStage, SittingState } from './types';

export function stageOf({ handIn, result }: SittingState): SittingStage {
  if (result) {
    return 'done';
  }
  return handIn ? 'handing_in' : 'answering';
}

export function unsentRevisions({ answers }: SittingState): Revision[] {
  return Object.values(answers)
    .filter(answer => answer.delivery === 'unsent')
    .map(answer => answer.revision);
}

export function firstRefusedQuestionId({ answers }: SittingState): string | undefined {
  return Object.values(answers).find(answer => answer.delivery === 'refused')?.revision.questionId;
}
