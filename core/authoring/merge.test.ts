import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { long, section } from '../../dev/seed/questions';
import type { KeyedSection, TestContent } from '../contract';
import { blankTest } from './blankForms';
import {
  withItemMoved,
  withQuestionIn,
  withQuestionMoved,
  withoutItem,
  withoutQuestion,
} from './edits';
import { mergeEdits } from './merge';

const [first, second, third] = [long('A'), long('B'), long('C')];
const [optics, waves] = [section('Optics', [first, second]), section('Waves', [third])];
const base = { ...blankTest(0, randomUUID), sections: [optics, waves] };
const having = (sections: KeyedSection[]) => ({ ...base, sections });
const prompts = ({ sections }: TestContent) =>
  sections.map(({ questions }) => questions.map(question => question.prompt));

test('combines edits to different things', () => {
  const mine = { ...having(withQuestionMoved(base.sections, second.id, -1)), title: 'Mine' };
  const reworded = withQuestionIn(base.sections, optics.id, { ...first, prompt: 'A2' });
  const theirs = { ...having(withQuestionIn(reworded, waves.id, long('D'))), durationMin: 5 };

  const { content, clashes } = mergeEdits({ base, mine, theirs }, 'mine');

  expect(clashes).toEqual([]);
  expect(content).toMatchObject({ title: 'Mine', durationMin: 5 });
  expect(prompts(content)).toEqual([
    ['B', 'A2'],
    ['C', 'D'],
  ]);
});

test('names a question that one side edited and the other removed with its section', () => {
  const mine = having(withQuestionIn(base.sections, waves.id, { ...third, prompt: 'C2' }));
  const theirs = having([optics]);

  expect(mergeEdits({ base, mine, theirs }, 'mine')).toEqual({
    content: mine,
    clashes: ['The question “C2”'],
  });
  expect(mergeEdits({ base, mine, theirs }, 'theirs').content).toEqual(theirs);
});

const edited = fc.array(fc.tuple(fc.nat(7), fc.nat(9), fc.nat(9)), { maxLength: 6 }).map(steps =>
  having(
    steps.reduce((sections, [kind, sectionPick, questionPick]) => {
      const questions = sections.flatMap(each => each.questions);
      const { id } = sections[sectionPick % sections.length] ?? optics;
      const question = questions[questionPick % questions.length] ?? long(randomUUID());
      return [
        withQuestionIn(sections, id, long(randomUUID())),
        withQuestionIn(sections, id, { ...question, prompt: randomUUID() }),
        withQuestionIn(sections, id, question),
        withQuestionMoved(sections, question.id, -1),
        withoutQuestion(sections, question.id),
        withItemMoved(sections, id, 1),
        withoutItem(sections, id),
        [...sections, section('New', [])],
      ][kind]!;
    }, base.sections),
  ),
);

test('an edit merged with no edit is that edit', () => {
  fc.assert(
    fc.property(edited, content => {
      const expected = { content, clashes: [] };
      expect(mergeEdits({ base, mine: content, theirs: base }, 'theirs')).toEqual(expected);
      expect(mergeEdits({ base, mine: base, theirs: content }, 'mine')).toEqual(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('no question is doubled, and nothing written is lost without a clash', () => {
  fc.assert(
    fc.property(edited, edited, (mine, theirs) => {
      const { content, clashes } = mergeEdits({ base, mine, theirs }, 'mine');
      const ids = content.sections.flatMap(each => each.questions.map(question => question.id));
      const written = (clashes.length > 0 ? [mine] : [mine, theirs])
        .flatMap(side => prompts(side).flat())
        .filter(prompt => prompt.length > 1);
      expect(new Set(ids).size).toBe(ids.length);
      expect(prompts(content).flat()).toEqual(expect.arrayContaining(written));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
