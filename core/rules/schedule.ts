import type { AssignedTest, Paper, Question, Section, TestSettings, TestState } from '../contract';
import { MINUTE_MS } from './limits';

export interface Span {
  opensAt: number;
  closesAt: number;
}

export type Phase = 'upcoming' | 'open' | 'closed';

export interface AttemptTimes {
  startedAt: number;
  deadline: number;
}

export interface SectionSpan extends Span {
  sectionId: string;
  name: string;
  timed: boolean;
}

export interface PlacedQuestion {
  question: Question;
  /** Counted from 1, across the whole paper. */
  number: number;
  section: Section;
  span: SectionSpan;
}

export interface Schedule {
  /** In the paper's order. */
  sections: SectionSpan[];
  /** By question id, in the paper's order. */
  questions: Map<string, PlacedQuestion>;
  startsAt: number;
  /** When the last section closes: the deadline, or sooner if every section is timed. */
  endsAt: number;
}

type Window = Pick<TestSettings, 'windowStart' | 'windowEnd'>;
type OutlinedTest = Pick<AssignedTest, 'kind' | 'durationMin' | 'windowEnd' | 'outline'>;

export function phaseAt({ opensAt, closesAt }: Span, now: number): Phase {
  if (now >= closesAt) {
    return 'closed';
  }
  return now >= opensAt ? 'open' : 'upcoming';
}

export function windowPhase({ windowStart, windowEnd }: Window, now: number): Phase {
  return phaseAt({ opensAt: windowStart, closesAt: windowEnd }, now);
}

/** Derived and never stored, so it is right even if the server was down when the window ended. */
export function testStateAt(published: boolean, windowEnd: number, now: number): TestState {
  if (!published) {
    return 'draft';
  }
  return now >= windowEnd ? 'closed' : 'published';
}

export function deadlineFor(
  test: Pick<TestSettings, 'durationMin' | 'windowEnd'>,
  startedAt: number,
): number {
  return Math.min(startedAt + test.durationMin * MINUTE_MS, test.windowEnd);
}

/** Timed sections run back to back, so the phone and the server agree without talking. */
export function scheduleOf(
  paper: Pick<Paper, 'kind' | 'sections'>,
  { startedAt, deadline }: AttemptTimes,
): Schedule {
  const questions = new Map<string, PlacedQuestion>();
  let nextTurn = startedAt;
  const sections = paper.sections.map(section => {
    let span = {
      sectionId: section.id,
      name: section.name,
      timed: false,
      opensAt: startedAt,
      closesAt: deadline,
    };
    if (paper.kind === 'sectional' && section.timeLimitMin !== null) {
      const closesAt = Math.min(nextTurn + section.timeLimitMin * MINUTE_MS, deadline);
      span = { ...span, timed: true, opensAt: nextTurn, closesAt };
      nextTurn = closesAt;
    }
    for (const question of section.questions) {
      questions.set(question.id, { question, number: questions.size + 1, section, span });
    }
    return span;
  });
  return {
    sections,
    questions,
    startsAt: startedAt,
    endsAt: Math.max(...sections.map(span => span.closesAt)),
  };
}

/** A schedule's end, known before the paper is. */
export function answeringEndsAt(test: OutlinedTest, startedAt: number): number {
  const sections = test.outline.map(section => ({ ...section, questions: [] }));
  const deadline = deadlineFor(test, startedAt);
  return scheduleOf({ kind: test.kind, sections }, { startedAt, deadline }).endsAt;
}

/** The duration, or less where the sections' own timers add up to less. */
export function fullTimeMin(test: Omit<OutlinedTest, 'windowEnd'>): number {
  return answeringEndsAt({ ...test, windowEnd: Infinity }, 0) / MINUTE_MS;
}
