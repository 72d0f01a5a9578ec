import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconComponent } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} round />
      <View style={styles.words}>
        <Text heading variant="bar" centered>
          {title}
        </Text>
        {message ? (
          <Text color="muted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  words: { width: '100%', maxWidth: 340, gap: spacing.xs },
});
