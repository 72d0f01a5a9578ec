import { StyleSheet } from 'react-native';
import { spacing, touchTarget } from '../../theme';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  rows: { gap: spacing.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  exporting: { width: touchTarget },
});
