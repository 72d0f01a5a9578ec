import Fraction from 'fraction.js';
import type { AnswerValue, KeyedQuestion } from '../contract';
import { asList, asPlacements, asText, isAttempted } from '../rules/answers';
import { penaltyOf } from '../rules/outline';
import { exactly } from './exact';
import { matchesExactly, matchesIgnoringCase } from './textMatch';

export type Verdict = 'unanswered' | 'ungraded' | 'correct' | 'partial' | 'wrong';

export interface Mark {
  verdict: Verdict;
  earned: Fraction;
}

const NOTHING = new Fraction(0);

export function isGradedByStaff({ type }: KeyedQuestion): boolean {
  return type === 'paragraph' || type === 'long';
}

export function markAnswer(question: KeyedQuestion, value: AnswerValue, staffMarks?: number): Mark {
  if (!isAttempted(value)) {
    return { verdict: 'unanswered', earned: NOTHING };
  }
  const share = shareEarned(question, value, staffMarks);
  if (share === null) {
    return { verdict: 'ungraded', earned: NOTHING };
  }
  if (share.equals(0)) {
    return { verdict: 'wrong', earned: exactly(penaltyOf(question)).neg() };
  }
  return {
    verdict: share.equals(1) ? 'correct' : 'partial',
    earned: exactly(question.marks).mul(share),
  };
}

function shareEarned(
  question: KeyedQuestion,
  value: AnswerValue,
  staffMarks?: number,
): Fraction | null {
  switch (question.type) {
    case 'mcq':
      return shareOf([value === question.answerKey]);
    case 'msq':
      return shareOf([areSameSet(asList(value), question.answerKey)]);
    case 'short':
      return shareOf([matchesExactly(asText(value), question.answerKey)]);
    case 'fill':
      return shareOf(
        question.answerKey.map((key, blank) =>
          matchesIgnoringCase(asList(value)[blank] ?? '', key),
        ),
      );
    case 'drag':
      return shareOf(
        question.slots.map(({ id }) => asPlacements(value)[id] === question.answerKey[id]),
      );
    case 'paragraph':
    case 'long':
      return staffMarks === undefined ? null : exactly(staffMarks).div(exactly(question.marks));
  }
}

function shareOf(matches: boolean[]): Fraction {
  return new Fraction(matches.filter(Boolean).length, matches.length);
}

function areSameSet(chosen: string[], key: string[]): boolean {
  return chosen.every(id => key.includes(id)) && key.every(id => chosen.includes(id));
}
