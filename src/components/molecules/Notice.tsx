import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconComponent;
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'note',
  title,
  icon,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View
      {...(urgent && { role: 'alert', 'aria-live': 'polite' })}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon ?? (urgent ? CircleAlert : Info)} size={18} color={text} />
      <View style={styles.lines}>
        {title ? (
          <Text variant="label" color={text}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'captionStrong'} color={text}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  lines: { flex: 1, gap: spacing.xs },
});
