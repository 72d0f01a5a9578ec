import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { useAnnouncement } from './useAnnouncement';

interface StatusStripProps {
  message: string;
  icon: IconComponent;
  tone?: Tone;
}

export function StatusStrip({ message, icon, tone = 'warning' }: StatusStripProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  useAnnouncement(message);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} size={16} color={text} />
      <Text variant="captionStrong" color={text} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
});
