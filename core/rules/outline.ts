import type { Paper, Question, SectionOutline } from '../contract';

/** What a wrong answer costs. Only choice questions are marked negatively. */
export function penaltyOf(question: Question): number {
  return question.type === 'mcq' || question.type === 'msq' ? question.negativeMarks : 0;
}

/** Marks have two decimals, so whole hundredths add up exactly. */
export function sumMarks(marks: number[]): number {
  return marks.reduce((hundredths, value) => hundredths + Math.round(value * 100), 0) / 100;
}

export function outlineOf({ kind, sections }: Pick<Paper, 'kind' | 'sections'>): SectionOutline[] {
  return sections.map(({ id, name, timeLimitMin, questions }) => ({
    id,
    name,
    timeLimitMin: kind === 'sectional' ? timeLimitMin : null,
    questionCount: questions.length,
    totalMarks: sumMarks(questions.map(question => question.marks)),
    maxNegativeMarks: Math.max(0, ...questions.map(penaltyOf)),
  }));
}

export function totalsOf(outline: SectionOutline[]): { questionCount: number; totalMarks: number } {
  return {
    questionCount: outline.reduce((count, section) => count + section.questionCount, 0),
    totalMarks: sumMarks(outline.map(section => section.totalMarks)),
  };
}
