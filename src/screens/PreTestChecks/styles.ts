import { radii, spacing, themedStyles } from '../../theme';

const DISC_SIZE = 28;

/** Wide enough to show the room, and low enough to keep a step's button in sight. */
export const VIEWFINDER_SHAPE = 4 / 3;

export const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1 },
  passedStep: { backgroundColor: colors.successBg, borderColor: colors.successBg },
  disc: {
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  currentDisc: { backgroundColor: colors.primary },
  passedDisc: { backgroundColor: colors.accent },
  section: { gap: spacing.xs, paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
}));
