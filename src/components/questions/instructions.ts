import type { Question } from '../../../core/contract';

const INSTRUCTIONS: Record<Question['type'], string> = {
  mcq: 'Choose one answer',
  msq: 'Choose every answer that applies',
  short: 'Type the exact answer. Capital letters count',
  paragraph: 'Write a paragraph. Staff will grade it',
  long: 'Write a full answer. Staff will grade it',
  fill: 'Fill in each blank. Capital letters don’t matter',
  drag: 'Drag a token, or tap it and then a slot',
};

export function instructionFor({ type }: Question): string {
  return INSTRUCTIONS[type];
}
