import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 12 },
  portrait: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', gap: 12 },
  action: { flex: 1 },
});
