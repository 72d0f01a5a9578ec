export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = {
  chip: 6,
  field: 10,
  row: 12,
  button: 14,
  card: 16,
  sheet: 20,
  hero: 36,
  pill: 999,
} as const;

export const touchTarget = 44;

/** Centres content and keeps it readable on a tablet. */
export const contentColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** A screen's padded column; also the `contentContainerStyle` of a screen's list. */
export const pageContent = { ...contentColumn, flexGrow: 1, padding: spacing.md, gap: 12 } as const;
