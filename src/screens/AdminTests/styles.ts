import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  group: { gap: 12 },
  action: { flexGrow: 1, minWidth: '45%' },
  fill: { flex: 1 },
});
