import { StyleSheet } from 'react-native';
import { spacing, touchTarget } from '../../theme';

export const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  exporting: { width: touchTarget },
});
