import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
});
