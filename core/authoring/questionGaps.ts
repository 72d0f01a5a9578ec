import { keyedQuestionSchema } from '../contract';
import type { KeyedQuestion, KeyedQuestionOf } from '../contract';
import { BLANK_PATTERN, fitsQuestion, isAttempted } from '../rules/answers';

/** What a question still lacks, by the field that should say so. */
type QuestionGaps = Partial<
  Record<'prompt' | 'options' | 'slots' | 'tokens' | 'answerKey', string>
>;

export const isBlank = (text: string): boolean => text.trim() === '';

export function countBlanks(prompt: string): number {
  return prompt.match(BLANK_PATTERN)?.length ?? 0;
}

export function gapsIn(question: KeyedQuestion): QuestionGaps {
  const gaps = gapsOfType(question);
  return isBlank(question.prompt) ? { prompt: 'Write the question', ...gaps } : gaps;
}

/** Gaps and invalid values together, by field, as the question's form shows them. */
export function errorsIn(question: KeyedQuestion): Partial<Record<string, string>> {
  const issues = keyedQuestionSchema.safeParse(question).error?.issues ?? [];
  return {
    ...gapsIn(question),
    ...Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
  };
}

function gapsOfType(question: KeyedQuestion): QuestionGaps {
  switch (question.type) {
    case 'mcq':
    case 'msq':
      return choiceGaps(question);
    case 'short':
      return shortGaps(question);
    case 'fill':
      return fillGaps(question);
    case 'drag':
      return dragGaps(question);
    case 'paragraph':
    case 'long':
      return {};
  }
}

function choiceGaps(question: KeyedQuestionOf<'mcq' | 'msq'>): QuestionGaps {
  const { type, options, answerKey } = question;
  const gaps: QuestionGaps = {};
  const listGap = options.length < 2 ? 'Add at least two options' : textsGap(options, 'option');
  if (listGap) {
    gaps.options = listGap;
  }
  if (!isAttempted(answerKey) || !fitsQuestion(question, answerKey)) {
    gaps.answerKey = type === 'mcq' ? 'Mark the correct option' : 'Mark the correct options';
  }
  return gaps;
}

function shortGaps({ answerKey, maxChars }: KeyedQuestionOf<'short'>): QuestionGaps {
  if (isBlank(answerKey)) {
    return { answerKey: 'Enter the correct answer' };
  }
  return answerKey.trim().length > maxChars
    ? { answerKey: 'The correct answer is longer than the character limit' }
    : {};
}

function fillGaps({ prompt, blanks, answerKey }: KeyedQuestionOf<'fill'>): QuestionGaps {
  if (blanks === 0 || blanks !== countBlanks(prompt)) {
    return { prompt: 'Write the question, with ___ for each blank' };
  }
  return answerKey.length !== blanks || answerKey.some(isBlank)
    ? { answerKey: 'Enter the answer for every blank' }
    : {};
}

function dragGaps(question: KeyedQuestionOf<'drag'>): QuestionGaps {
  const { slots, tokens, answerKey } = question;
  const gaps: QuestionGaps = {};
  const listGap =
    tokens.length < slots.length ? 'Add a token for every slot' : textsGap(tokens, 'token');
  if (listGap) {
    gaps.tokens = listGap;
  }
  if (slots.length === 0 || slots.some(slot => isBlank(slot.label))) {
    gaps.slots = slots.length === 0 ? 'Add a slot' : 'Fill in or remove each empty slot';
  }
  if (Object.keys(answerKey).length !== slots.length || !fitsQuestion(question, answerKey)) {
    gaps.answerKey = 'Choose the correct token for every slot';
  }
  return gaps;
}

/** Of two that read the same, a candidate could not tell which one earns the marks. */
function textsGap(parts: { text: string }[], noun: string): string | undefined {
  const texts = parts.map(part => part.text.trim());
  if (texts.includes('')) {
    return `Fill in or remove each empty ${noun}`;
  }
  return new Set(texts).size < texts.length ? `Two ${noun}s read the same` : undefined;
}
