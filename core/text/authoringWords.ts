import type { QuestionType } from '../contract';

export const QUESTION_TYPES: Record<QuestionType, { name: string; marking: string }> = {
  mcq: { name: 'Multiple choice', marking: 'One correct option' },
  msq: { name: 'Multiple select', marking: 'Marks only for exactly the correct options' },
  short: { name: 'Short answer', marking: 'An exact match, capitals included' },
  fill: { name: 'Fill in the blanks', marking: 'A share of the marks for each blank' },
  drag: { name: 'Drag and drop', marking: 'A share of the marks for each slot' },
  paragraph: { name: 'Paragraph', marking: 'A few sentences, which you grade' },
  long: { name: 'Long answer', marking: 'An essay, which you grade' },
};

export function testTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled test';
}

export function sectionName({ name }: { name: string }): string {
  return name.trim() || 'Unnamed section';
}
