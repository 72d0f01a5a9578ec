import type { ColorToken } from './colors';

/** A tinted fill with text of the same hue. */
export const tones = {
  neutral: { text: 'muted', fill: 'inset' },
  accent: { text: 'onAccentSoft', fill: 'accentSoft' },
  success: { text: 'success', fill: 'successBg' },
  warning: { text: 'warning', fill: 'warningBg' },
  danger: { text: 'danger', fill: 'dangerBg' },
  info: { text: 'info', fill: 'infoBg' },
  note: { text: 'note', fill: 'noteBg' },
} satisfies Record<string, { text: ColorToken; fill: ColorToken }>;

export type Tone = keyof typeof tones;
