import dayjs from 'dayjs';
import type { KeyedQuestion, KeyedSection, QuestionType, TestContent } from '../contract';
import { MAX_CHARS } from '../rules/limits';
import { penaltyOf } from '../rules/outline';
import { countBlanks } from './questionGaps';

type NewId = () => string;

export function blankTest(now: number, newId: NewId): TestContent {
  const tomorrow = dayjs(now).add(1, 'day').startOf('day');
  return {
    title: '',
    kind: 'full',
    windowStart: tomorrow.hour(9).valueOf(),
    windowEnd: tomorrow.hour(12).valueOf(),
    durationMin: 60,
    cameraRequired: false,
    faceCheckRequired: false,
    proctorRequired: false,
    sections: [blankSection(1, newId)],
  };
}

export function blankSection(number: number, newId: NewId): KeyedSection {
  return { id: newId(), name: `Section ${number}`, timeLimitMin: null, questions: [] };
}

/** It takes the type and marks of the question before it. */
export function blankQuestion(previous: KeyedQuestion | undefined, newId: NewId): KeyedQuestion {
  const bare: KeyedQuestion = {
    id: newId(),
    type: 'long',
    prompt: '',
    marks: previous?.marks ?? 1,
    negativeMarks: previous?.negativeMarks ?? 0,
    maxChars: MAX_CHARS.long,
  };
  const question = withType(bare, previous?.type ?? 'mcq', newId);
  return { ...question, negativeMarks: bare.negativeMarks };
}

/** Keeps whatever the new type has a place for. */
export function withType(question: KeyedQuestion, type: QuestionType, newId: NewId): KeyedQuestion {
  const { id, prompt, marks } = question;
  const common = { id, prompt, marks, negativeMarks: 0 };
  const parts = (length: number): { id: string; text: string }[] =>
    Array.from({ length }, () => ({ id: newId(), text: '' }));

  switch (type) {
    case 'mcq':
    case 'msq': {
      const options = 'options' in question ? question.options : parts(4);
      const chosen = 'options' in question ? [question.answerKey ?? []].flat() : [];
      const choice = { ...common, negativeMarks: penaltyOf(question), options };
      const [only = null] = chosen.length === 1 ? chosen : [];
      return type === 'msq'
        ? { ...choice, type, answerKey: chosen }
        : { ...choice, type, answerKey: only };
    }
    case 'short':
      return { ...common, type, maxChars: MAX_CHARS.short, answerKey: '' };
    case 'paragraph':
    case 'long':
      return { ...common, type, maxChars: MAX_CHARS[type] };
    case 'fill':
      return withPrompt({ ...common, type, prompt: '', blanks: 0, answerKey: [] }, prompt);
    case 'drag': {
      const slots = parts(2).map(part => ({ id: part.id, label: '' }));
      return { ...common, type, slots, tokens: parts(2), answerKey: {} };
    }
  }
}

/** When a blank is added or removed mid-sentence, the other answers stay with their own blanks. */
export function withPrompt(question: KeyedQuestion, prompt: string): KeyedQuestion {
  if (question.type !== 'fill') {
    return { ...question, prompt };
  }
  let editedAt = 0;
  while (editedAt < prompt.length && prompt[editedAt] === question.prompt[editedAt]) {
    editedAt += 1;
  }
  const blanks = countBlanks(prompt);
  const gained = blanks - question.answerKey.length;
  const answerKey = [...question.answerKey];
  answerKey.splice(
    countBlanks(prompt.slice(0, editedAt)),
    Math.max(-gained, 0),
    ...Array<string>(Math.max(gained, 0)).fill(''),
  );
  return { ...question, prompt, blanks, answerKey };
}
