import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
  emblem: { alignItems: 'center' },
});
