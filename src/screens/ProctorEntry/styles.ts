import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.sm },
  attempts: { alignItems: 'center' },
});
