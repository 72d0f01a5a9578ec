import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../../theme';
import { Text } from '../atoms/Text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  variant?: TextVariant;
}

export function RowText({ title, subtitle, variant = 'bodyStrong' }: RowTextProps): ReactElement {
  return (
    <View style={styles.lines}>
      <Text variant={variant} style={styles.line}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted" style={styles.line}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  // An Arabic name stays above its subtitle.
  line: { textAlign: 'left' },
});
