import type { KeyedQuestion, KeyedSection } from '../contract';

export type Step = -1 | 1;

/** Replaces the item that has the same id, or adds it at the end. */
export function withItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(present => (present.id === item.id ? item : present))
    : [...items, item];
}

export function withoutItem<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

export function withItemMoved<Item extends { id: string }>(
  items: Item[],
  id: string,
  step: Step,
): Item[] {
  const target = Math.max(items.findIndex(item => item.id === id) + step, 0);
  const moved = withoutItem(items, id);
  moved.splice(target, 0, ...items.filter(item => item.id === id));
  return moved;
}

/** The question ends up in that section and no other. */
export function withQuestionIn(
  sections: KeyedSection[],
  sectionId: string,
  question: KeyedQuestion,
): KeyedSection[] {
  return withQuestions(sections, ({ id, questions }) =>
    id === sectionId ? withItem(questions, question) : withoutItem(questions, question.id),
  );
}

export function withoutQuestion(sections: KeyedSection[], questionId: string): KeyedSection[] {
  return withQuestions(sections, ({ questions }) => withoutItem(questions, questionId));
}

export function withQuestionMoved(
  sections: KeyedSection[],
  questionId: string,
  step: Step,
): KeyedSection[] {
  return withQuestions(sections, ({ questions }) => withItemMoved(questions, questionId, step));
}

/** Counted from 1 across the paper. A question not yet in its section would come last there. */
export function questionNumber(
  sections: KeyedSection[],
  sectionId: string,
  questionId: string,
): number {
  const ids = sections.flatMap(section => [
    ...section.questions.map(question => question.id),
    ...(section.id === sectionId ? [questionId] : []),
  ]);
  return ids.indexOf(questionId) + 1;
}

function withQuestions(
  sections: KeyedSection[],
  change: (section: KeyedSection) => KeyedQuestion[],
): KeyedSection[] {
  return sections.map(section => ({ ...section, questions: change(section) }));
}
