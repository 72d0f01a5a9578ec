import { StyleSheet } from 'react-native';
import { VIEWFINDER_MAX_WIDTH } from '../../components/camera/Viewfinder';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: VIEWFINDER_MAX_WIDTH, alignSelf: 'center', gap: 12 },
  portrait: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', gap: 12 },
  action: { flex: 1 },
});
