import type { KeyedQuestion } from '../contract';
import { sumMarks } from '../rules/outline';
import { percentOf, roundedSum } from './exact';
import type { Mark, Verdict } from './markAnswer';

export interface MarkedQuestion extends Mark {
  question: KeyedQuestion;
  seconds: number;
}

export interface MarkedSection {
  id: string;
  name: string;
  questions: MarkedQuestion[];
}

export interface Tally {
  score: number;
  totalMarks: number;
  correct: number;
  attempted: number;
  accuracyPct: number;
  pendingMarks: number;
}

export function tally(questions: MarkedQuestion[]): Tally {
  const correct = judged(questions, 'correct').length;
  const attempted = judged(questions, 'correct', 'partial', 'wrong').length;
  return {
    score: roundedSum(questions.map(({ earned }) => earned)),
    totalMarks: worthOf(questions),
    correct,
    attempted,
    accuracyPct: percentOf(correct, attempted),
    pendingMarks: worthOf(judged(questions, 'ungraded')),
  };
}

export function judged(questions: MarkedQuestion[], ...verdicts: Verdict[]): MarkedQuestion[] {
  return questions.filter(({ verdict }) => verdicts.includes(verdict));
}

export function worthOf(questions: MarkedQuestion[]): number {
  return sumMarks(questions.map(({ question }) => question.marks));
}
