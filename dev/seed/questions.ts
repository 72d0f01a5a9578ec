import { randomUUID } from 'node:crypto';
import type {
  KeyedQuestion,
  KeyedQuestionOf,
  KeyedSection,
  TestSettings,
} from '../../core/contract';
import { MAX_CHARS, MINUTE_MS } from '../../core/rules/limits';

type Marking = Partial<Pick<KeyedQuestion, 'marks' | 'negativeMarks'>>;
type Common = Pick<KeyedQuestion, 'id' | 'prompt' | 'marks' | 'negativeMarks'>;

function common(prompt: string, { marks = 4, negativeMarks = 0 }: Marking = {}): Common {
  return { id: randomUUID(), prompt, marks, negativeMarks };
}

/** A leading `*` marks a right option. */
export function msq(prompt: string, texts: string[], marking?: Marking): KeyedQuestionOf<'msq'> {
  const starred = texts.map(text => ({ id: randomUUID(), text }));
  return {
    ...common(prompt, marking),
    type: 'msq',
    options: starred.map(({ id, text }) => ({ id, text: text.replace(/^\*/, '') })),
    answerKey: starred.filter(({ text }) => text.startsWith('*')).map(({ id }) => id),
  };
}

/** A leading `*` marks the right option. */
export function mcq(prompt: string, texts: string[], marking?: Marking): KeyedQuestionOf<'mcq'> {
  const question = msq(prompt, texts, marking);
  return { ...question, type: 'mcq', answerKey: question.answerKey[0] ?? null };
}

export function short(
  prompt: string,
  answerKey: string,
  marking?: Marking,
): KeyedQuestionOf<'short'> {
  return { ...common(prompt, marking), type: 'short', maxChars: MAX_CHARS.short, answerKey };
}

export function paragraph(prompt: string, marking?: Marking): KeyedQuestionOf<'paragraph'> {
  return { ...common(prompt, marking), type: 'paragraph', maxChars: MAX_CHARS.paragraph };
}

export function long(prompt: string, marking?: Marking): KeyedQuestionOf<'long'> {
  return { ...common(prompt, marking), type: 'long', maxChars: MAX_CHARS.long };
}

/** The prompt shows each blank as `___`. */
export function fill(
  prompt: string,
  answerKey: string[],
  marking?: Marking,
): KeyedQuestionOf<'fill'> {
  return { ...common(prompt, marking), type: 'fill', blanks: answerKey.length, answerKey };
}

export function drag(
  prompt: string,
  tokenBySlot: Record<string, string>,
  spareTokens: string[] = [],
  marking?: Marking,
): KeyedQuestionOf<'drag'> {
  const pairs = Object.entries(tokenBySlot).map(([label, text]) => ({
    slot: { id: randomUUID(), label },
    token: { id: randomUUID(), text },
  }));
  return {
    ...common(prompt, marking),
    type: 'drag',
    slots: pairs.map(({ slot }) => slot),
    tokens: [
      ...pairs.map(({ token }) => token),
      ...spareTokens.map(text => ({ id: randomUUID(), text })),
    ],
    answerKey: Object.fromEntries(pairs.map(({ slot, token }) => [slot.id, token.id])),
  };
}

export function section(
  name: string,
  questions: KeyedQuestion[],
  timeLimitMin: number | null = null,
): KeyedSection {
  return { id: randomUUID(), name, timeLimitMin, questions };
}

/** A half-hour test that is open now and needs no checks. */
export function openTestSettings(now: number): TestSettings {
  return {
    title: 'Physics Midterm',
    kind: 'full',
    windowStart: now - MINUTE_MS,
    windowEnd: now + 120 * MINUTE_MS,
    durationMin: 30,
    cameraRequired: false,
    faceCheckRequired: false,
    proctorRequired: false,
  };
}
