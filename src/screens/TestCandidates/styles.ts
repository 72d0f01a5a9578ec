import { StyleSheet } from 'react-native';
import { spacing, touchTarget } from '../../theme';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  rows: { gap: spacing.sm },
  exporting: { width: touchTarget },
});
