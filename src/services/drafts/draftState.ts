import isEqual from 'fast-deep-equal';
import { invalidValuesIn, isLockedAt, publishingProblems } from '../../../core/authoring/problems';
import type { Problem } from '../../../core/authoring/problems';
import { proctorCodeSchema } from '../../../core/contract';
import type { AuthoredTest } from '../../../core/contract';
import type { Work } from './draftShelf';

export interface DraftState extends Work {
  /** Goes with the next save of a test that needs a code. Never written to the device. */
  proctorCode: string;
  /** The code that this admin has just set. The server cannot show it again. */
  issued: { code: string; proctorsMailed: number } | null;
  busy: boolean;
  failure: unknown;
  /** Someone else's edit has been combined with unsaved work. */
  combined: boolean;
  /** Someone else changed the same things. Nothing is saved until the admin chooses. */
  clash: { latest: AuthoredTest; clashes: string[] } | null;
  keptOnDevice: boolean;
}

export function hasUnsavedWork({ saved, content }: Work): boolean {
  return !isEqual(content, saved.content);
}

export function codeToSet({ saved, content, proctorCode }: DraftState): string | undefined {
  return content.proctorRequired && !saved.hasProctorCode && proctorCode ? proctorCode : undefined;
}

export function hasCode(state: DraftState): boolean {
  return state.saved.hasProctorCode || codeToSet(state) !== undefined;
}

export function needsSaving(state: DraftState): boolean {
  return state.saved.version === 0 || hasUnsavedWork(state) || codeToSet(state) !== undefined;
}

export function invalidValues(state: DraftState): Problem[] {
  const codeIssues = proctorCodeSchema.optional().safeParse(codeToSet(state)).error?.issues ?? [];
  return [
    ...codeIssues.map(({ message }) => ({ field: 'proctorCode', message })),
    ...invalidValuesIn(state.content),
  ];
}

export function problemsForPublishing(state: DraftState, now: number): Problem[] {
  return [...invalidValues(state), ...publishingProblems(state.content, hasCode(state), now)];
}

/** The test is published, and the admin has moved its opening into the past. */
export function locksWhenSaved({ saved, content }: Work, now: number): boolean {
  return isLockedAt(saved.state !== 'draft', content, now);
}
