import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

export function GroupLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text heading variant="chip" color="muted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
});
