import type { AnswerValue, QuestionOf, QuestionType } from '../../../core/contract';

export interface InputProps<Type extends QuestionType = QuestionType> {
  question: QuestionOf<Type>;
  value: AnswerValue;
  onChange(value: AnswerValue): void;
  readOnly?: boolean;
}
