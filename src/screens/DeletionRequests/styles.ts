import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  names: { flex: 1 },
});
