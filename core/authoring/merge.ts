import isEqual from 'fast-deep-equal';
import type { KeyedQuestion, KeyedSection, TestContent, TestSettings } from '../contract';

export type Side = 'mine' | 'theirs';
type Versions<Value> = Record<Side | 'base', Value>;

export interface Merged {
  content: TestContent;
  /** What both sides changed in different ways, in words. */
  clashes: string[];
}

const SETTING_NAMES: Record<keyof TestSettings, string> = {
  title: 'The title',
  kind: 'The type of test',
  windowStart: 'The opening time',
  windowEnd: 'The closing time',
  durationMin: 'The duration',
  cameraRequired: 'Camera monitoring',
  faceCheckRequired: 'The face check',
  proctorRequired: 'The proctor check',
};

/** Combines two admins' edits of the same `base`. Where they clash, `winner` has its way. */
export function mergeEdits(tests: Versions<TestContent>, winner: Side): Merged {
  const clashes = new Set<string>();

  function settle<Value>({ base, mine, theirs }: Versions<Value>, name: string): Value {
    if (isEqual(mine, base) || isEqual(mine, theirs)) {
      return theirs;
    }
    if (isEqual(theirs, base)) {
      return mine;
    }
    clashes.add(name);
    return winner === 'mine' ? mine : theirs;
  }

  const sections = each(tests, test => new Map(test.sections.map(item => [item.id, item])));
  const placed = each(tests, placeQuestions);
  const questionsBySection = new Map<string | undefined, KeyedQuestion[]>();
  for (const id of mergeOrder(placed, order => settle(order, 'The order of the questions'))) {
    const versions = each(placed, byId => byId.get(id));
    const known = versions.mine ?? versions.theirs;
    const name = `The question “${known?.question.prompt.slice(0, 60)}”`;
    const question = settle(
      each(versions, version => version?.question),
      name,
    );
    if (question) {
      const home = settle(
        each(versions, version => (version ?? versions.base)?.sectionId),
        name,
      );
      questionsBySection.set(home, [...(questionsBySection.get(home) ?? []), question]);
    }
  }

  const sectionIds = mergeOrder(sections, order => settle(order, 'The order of the sections'));
  const mergedSections = sectionIds.flatMap((id): KeyedSection[] => {
    const headings = each(sections, byId => {
      const section = byId.get(id);
      return section && { id, name: section.name, timeLimitMin: section.timeLimitMin };
    });
    const known = headings.mine ?? headings.theirs;
    const questions = questionsBySection.get(id) ?? [];
    // A removed section stays for the sake of questions that the other side put in it.
    const heading =
      settle(headings, `The section “${known?.name}”`) ?? (questions.length > 0 && known);
    return heading ? [{ ...heading, questions }] : [];
  });

  const settings = Object.entries(SETTING_NAMES).map(([key, name]) => [
    key,
    settle(
      each(tests, test => test[key as keyof TestSettings]),
      name,
    ),
  ]);
  return {
    content: { ...(Object.fromEntries(settings) as TestSettings), sections: mergedSections },
    clashes: [...clashes],
  };
}

function each<From, To>(versions: Versions<From>, read: (version: From) => To): Versions<To> {
  return { base: read(versions.base), mine: read(versions.mine), theirs: read(versions.theirs) };
}

function placeQuestions({
  sections,
}: TestContent): Map<string, { question: KeyedQuestion; sectionId: string }> {
  return new Map(
    sections.flatMap(({ id: sectionId, questions }) =>
      questions.map(question => [question.id, { question, sectionId }] as const),
    ),
  );
}

/** Every id of either side. One that a side added follows the id that it follows there. */
function mergeOrder(
  items: Versions<Map<string, unknown>>,
  settle: (orders: Versions<string[]>) => string[],
): string[] {
  const ids = each(items, byId => [...byId.keys()]);
  const isShared = (id: string): boolean => Object.values(items).every(byId => byId.has(id));
  const order = settle(each(ids, list => list.filter(isShared)));
  for (const list of [ids.mine, ids.theirs]) {
    let place = 0;
    for (const id of list) {
      if (!order.includes(id)) {
        order.splice(place, 0, id);
      }
      place = order.indexOf(id) + 1;
    }
  }
  return order;
}
