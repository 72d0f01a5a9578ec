import type { AnswerValue, Question } from '../contract';
import { asList, asText } from './answers';
import { MAX_CHARS } from './limits';

/** Dictation or a paste can get past a field's own limit, and would then be refused whole. */
export function cutToLimit(
  question: Question,
  value: AnswerValue,
  before: AnswerValue,
): AnswerValue {
  if ('maxChars' in question && typeof value === 'string') {
    return cutInsertion(value, asText(before), question.maxChars);
  }
  return question.type === 'fill' && Array.isArray(value)
    ? value.map((text, blank) => cutInsertion(text, asList(before)[blank] ?? '', MAX_CHARS.blank))
    : value;
}

/** Shortens what was just put in, so that an essay does not lose its ending. */
function cutInsertion(text: string, before: string, limit: number): string {
  if (text.length <= limit) {
    return text;
  }
  let opening = 0;
  while (opening < before.length && text[opening] === before[opening]) {
    opening += 1;
  }
  let ending = before.slice(opening);
  while (!text.endsWith(ending)) {
    ending = ending.slice(1);
  }
  return text.slice(0, limit - ending.length) + ending;
}
