import type { AnswerValue, Question } from '../../../core/contract';
import { asList, asPlacements, asText, isAttempted } from '../../../core/rules/answers';

const EMPTY = '(empty)';

/** An answer or a key in the words that the candidate saw, one part to a line. */
export function describeAnswer(question: Question, value: AnswerValue): string {
  if (!isAttempted(value)) {
    return 'Not answered';
  }
  switch (question.type) {
    case 'mcq':
    case 'msq':
      return question.options
        .filter(({ id }) => id === value || asList(value).includes(id))
        .map(({ text }) => text)
        .join('\n');
    case 'fill':
      return Array.from(
        { length: question.blanks },
        (_blank, index) => `${index + 1}. ${asList(value)[index]?.trim() || EMPTY}`,
      ).join('\n');
    case 'drag':
      return question.slots
        .map(slot => {
          const token = question.tokens.find(({ id }) => id === asPlacements(value)[slot.id]);
          return `${slot.label}: ${token?.text ?? EMPTY}`;
        })
        .join('\n');
    default:
      return asText(value);
  }
}
