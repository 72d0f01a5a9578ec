import { radii, themedStyles } from '../../theme';

export const useRowStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  bare: { padding: 0, borderWidth: 0 },
  disabled: { opacity: 0.65 },
}));
