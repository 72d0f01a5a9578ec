import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface RowProps extends ViewProps {
  wraps?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
}

export function Row({ wraps, spread, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, wraps && styles.wraps, spread && styles.spread, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
