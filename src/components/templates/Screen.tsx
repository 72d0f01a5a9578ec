import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, pageContent, spacing, themedStyles, useTheme } from '../../theme';
import { KeyboardFrame } from './KeyboardFrame';

interface ScreenProps extends Pick<ScrollViewProps, 'scrollEnabled'> {
  header: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): void;
  refreshing?: boolean;
}

export function Screen({
  header,
  banner,
  footer,
  children,
  scroll = true,
  scrollRef,
  scrollEnabled,
  onRefresh,
  refreshing = false,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardFrame ground="page">
      {header}
      <View role="main" style={styles.fill}>
        {banner}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEnabled={scrollEnabled}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pageContent}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.muted}
                  colors={[colors.primary]}
                  progressBackgroundColor={colors.card}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: bottom }]}>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </KeyboardFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  footer: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 12 },
}));
