import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  group: { gap: 12 },
  fill: { flex: 1 },
});
