import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  heading: { gap: 12 },
  titles: { flex: 1 },
});
