export type { ColorToken } from './colors';
export { contentColumn, pageContent, radii, spacing, touchTarget } from './metrics';
export { themedStyles } from './themedStyles';
export { ThemeProvider, useTheme, type Theme } from './ThemeProvider';
export { tones, type Tone } from './tones';
export { fonts, typeScale, type TextVariant } from './typography';
