import type { LogEntry, Paper, Question, Section, StartedAttempt } from '../../../core/contract';
import type { StoragePort } from '../ports';
import type { Answer, HandIn } from './types';

export type Attempt = Omit<StartedAttempt, 'responses'>;

/** All that the device keeps of one attempt. */
export interface StoredSitting {
  attempt: Attempt;
  answers: Record<string, Answer>;
  timeSpentMs: Record<string, number>;
  currentQuestionId?: string;
  logs: LogEntry[];
  handIn: HandIn | null;
}

/** Questions have keys of their own, as a whole paper can exceed what Android reads in one value. */
interface Header extends Omit<Attempt, 'paper'> {
  paper: Omit<Paper, 'sections'>;
  sections: (Omit<Section, 'questions'> & { questionIds: string[] })[];
}

/** The stored format: these keys, as JSON, under `v1/sittings/<user>/<attempt>/`. */
export interface StoredEntries {
  /** Written last and removed first: without it, the rest is not an attempt. */
  header: Header;
  currentQuestionId?: string;
  logs?: LogEntry[];
  handIn?: HandIn | null;
  [question: `question/${string}`]: Question;
  [answer: `answer/${string}`]: Answer;
  [timeSpentMs: `time/${string}`]: number;
}

const userPrefix = (userId: string): string => `v1/sittings/${userId}/`;

export function sittingPrefix(userId: string, attemptId: string): string {
  return `${userPrefix(userId)}${attemptId}/`;
}

export function entriesOf({
  attempt: started,
  answers,
  timeSpentMs,
}: StoredSitting): StoredEntries {
  const {
    paper: { sections, ...paper },
    ...attempt
  } = started;
  const header: Header = { ...attempt, paper, sections: [] };
  const entries: Omit<StoredEntries, 'header'> = {};
  for (const { questions, ...section } of sections) {
    header.sections.push({ ...section, questionIds: questions.map(({ id }) => id) });
    questions.forEach(question => (entries[`question/${question.id}`] = question));
  }
  Object.entries(answers).forEach(([id, answer]) => (entries[`answer/${id}`] = answer));
  Object.entries(timeSpentMs).forEach(([id, spent]) => (entries[`time/${id}`] = spent));
  return { ...entries, header };
}

export async function readSittings(storage: StoragePort, userId: string): Promise<StoredSitting[]> {
  const keys = (await storage.keys()).filter(key => key.startsWith(userPrefix(userId)));
  const stored = await storage.getMany(keys);
  const byAttempt: Record<string, Partial<StoredEntries> & Record<string, unknown>> = {};
  for (const key of keys) {
    const [attemptId = '', ...name] = key.slice(userPrefix(userId).length).split('/');
    (byAttempt[attemptId] ??= {})[name.join('/')] = JSON.parse(String(stored[key]));
  }
  const sittings = [];
  for (const [attemptId, entries] of Object.entries(byAttempt)) {
    if (entries.header) {
      sittings.push(toSitting(entries as StoredEntries));
    } else {
      await eraseSitting(storage, sittingPrefix(userId, attemptId));
    }
  }
  return sittings;
}

export async function eraseSitting(storage: StoragePort, prefix: string): Promise<void> {
  await storage.removeMany([`${prefix}header`]);
  await storage.removeMany((await storage.keys()).filter(key => key.startsWith(prefix)));
}

function toSitting(entries: StoredEntries): StoredSitting {
  const { header, currentQuestionId, logs = [], handIn = null } = entries;
  const { paper, sections: outline, ...attempt } = header;
  const sections = outline.map(({ questionIds, ...section }) => ({
    ...section,
    questions: questionIds.flatMap(id => entries[`question/${id}`] ?? []),
  }));
  return {
    attempt: { ...attempt, paper: { ...paper, sections } },
    answers: under('answer/', entries),
    timeSpentMs: under('time/', entries),
    currentQuestionId,
    logs,
    handIn,
  };
}

function under<Inner>(prefix: string, entries: object): Inner {
  const inner = Object.entries(entries).filter(([key]) => key.startsWith(prefix));
  return Object.fromEntries(
    inner.map(([key, value]) => [key.slice(prefix.length), value]),
  ) as Inner;
}
