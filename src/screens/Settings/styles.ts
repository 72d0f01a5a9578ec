import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  names: { alignSelf: 'stretch' },
  group: { gap: spacing.sm },
});
