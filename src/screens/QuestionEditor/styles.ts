import { radii, spacing, themedStyles, touchTarget } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  stack: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexDirection: 'row', gap: 12 },
  part: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  pick: {
    minWidth: 48,
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  token: { minHeight: touchTarget, paddingHorizontal: 12 },
  tokenText: { flexShrink: 1 },
  picked: { backgroundColor: colors.accent },
}));
