import { contentColumn, radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  tabs: {
    ...contentColumn,
    paddingHorizontal: spacing.md,
    paddingTop: 12,
    paddingBottom: spacing.xs,
  },
  group: { gap: 12 },
  arrows: { flexDirection: 'row', marginRight: -spacing.sm },
  sectionCount: { flex: 1, paddingVertical: spacing.sm },
  stack: { gap: spacing.sm },
  fill: { flex: 1 },
  question: { flexDirection: 'row', alignItems: 'center', padding: 14, borderRadius: radii.row },
  questionText: { flex: 1, gap: 2 },
  number: {
    minWidth: 32,
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
