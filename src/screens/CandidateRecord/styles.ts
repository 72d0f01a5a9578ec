import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.sm },
  grow: { flexGrow: 1 },
  action: { flexGrow: 1, flexBasis: 140 },
  photoColumn: { flex: 1, gap: spacing.xs },
  photo: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  answer: { gap: spacing.xs, padding: 12, borderRadius: radii.row, backgroundColor: colors.inset },
  lateAnswer: { backgroundColor: colors.warningBg },
}));
