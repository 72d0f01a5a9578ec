import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing, themedStyles } from '../../theme';

interface HeaderBarProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeaderBar({ children, style }: HeaderBarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  content: {
    ...contentColumn,
    minHeight: 56,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
}));
