import type { Selectable } from 'kysely';
import type { KeyedSection, TestSettings } from '../../../core/contract';
import { outlineOf } from '../../../core/rules/outline';
import type { AuthoringTables } from './tables';

type SettingsRow = Pick<Selectable<AuthoringTables['tests']>, keyof TestSettings>;

export const SETTINGS_COLUMNS = [
  'tests.title',
  'tests.kind',
  'tests.windowStart',
  'tests.windowEnd',
  'tests.durationMin',
  'tests.cameraRequired',
  'tests.faceCheckRequired',
  'tests.proctorRequired',
] as const;

export function settingsOf(row: SettingsRow): TestSettings {
  return {
    title: row.title,
    kind: row.kind,
    windowStart: row.windowStart.getTime(),
    windowEnd: row.windowEnd.getTime(),
    durationMin: row.durationMin,
    cameraRequired: row.cameraRequired,
    faceCheckRequired: row.faceCheckRequired,
    proctorRequired: row.proctorRequired,
  };
}

export function toTestColumns(
  settings: TestSettings,
  sections: KeyedSection[],
): SettingsRow & { sections: string; outline: string } {
  return {
    ...settings,
    windowStart: new Date(settings.windowStart),
    windowEnd: new Date(settings.windowEnd),
    sections: JSON.stringify(sections),
    outline: JSON.stringify(outlineOf({ kind: settings.kind, sections })),
  };
}
