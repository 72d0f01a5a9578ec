import type { AnswerValue, Question } from '../contract';
import { MAX_CHARS } from './limits';

/** How a fill question's prompt shows a blank. */
export const BLANK_PATTERN = /_{3,}/g;

export function asText(value: AnswerValue): string {
  return typeof value === 'string' ? value : '';
}

export function asList(value: AnswerValue): string[] {
  return Array.isArray(value) ? value : [];
}

/** Token ids by slot id. */
export function asPlacements(value: AnswerValue): Record<string, string> {
  return isPlacements(value) ? value : {};
}

/** White space and empty selections are no answer. */
export function isAttempted(value: AnswerValue): boolean {
  const parts = typeof value === 'string' ? [value] : Object.values(value ?? {});
  return parts.some(part => /\S/.test(part));
}

export function fitsQuestion(question: Question, value: AnswerValue): boolean {
  if (value === null) {
    return true;
  }
  switch (question.type) {
    case 'mcq':
      return typeof value === 'string' && areDistinctAmong([value], question.options);
    case 'msq':
      return Array.isArray(value) && areDistinctAmong(value, question.options);
    case 'short':
    case 'paragraph':
    case 'long':
      return typeof value === 'string' && value.length <= question.maxChars;
    case 'fill':
      return (
        Array.isArray(value) &&
        value.length <= question.blanks &&
        value.every(text => text.length <= MAX_CHARS.blank)
      );
    case 'drag':
      return (
        isPlacements(value) &&
        areDistinctAmong(Object.keys(value), question.slots) &&
        areDistinctAmong(Object.values(value), question.tokens)
      );
  }
}

function isPlacements(value: AnswerValue): value is Record<string, string> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function areDistinctAmong(ids: string[], parts: { id: string }[]): boolean {
  return new Set(ids).size === ids.length && ids.every(id => parts.some(part => part.id === id));
}
