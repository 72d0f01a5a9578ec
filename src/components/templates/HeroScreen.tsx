import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radii, spacing, themedStyles } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { HeroArt } from '../organisms/HeroArt';
import { KeyboardFrame } from './KeyboardFrame';

const FORM_HEIGHT = 500;
const MIN_ART_HEIGHT = 130;
const MAX_ART_HEIGHT = 300;

interface HeroScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  footer?: ReactNode;
  onBack?(): void;
}

export function HeroScreen({
  title,
  subtitle,
  children,
  footer,
  onBack,
}: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [visibleHeight, setVisibleHeight] = useState(useWindowDimensions().height - top);
  // The artwork gives way to the form on a short phone and under the keyboard.
  const artHeight = Math.max(MIN_ART_HEIGHT, Math.min(MAX_ART_HEIGHT, visibleHeight - FORM_HEIGHT));
  return (
    <KeyboardFrame ground="card">
      <StatusBar barStyle="light-content" />
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        role="main"
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={styles.page}
      >
        <HeroArt height={artHeight} />
        {onBack && (
          <View style={styles.back}>
            <IconButton icon={ChevronLeft} label="Back" color="onHero" onPress={onBack} />
          </View>
        )}
        <View style={[styles.sheet, { paddingBottom: bottom + spacing.md }]}>
          <View style={styles.form}>
            <View style={styles.words}>
              <Text heading variant="title" centered>
                {title}
              </Text>
              <Text color="muted" centered>
                {subtitle}
              </Text>
            </View>
            {children}
            <View style={styles.footer}>{footer}</View>
          </View>
        </View>
      </ScrollView>
    </KeyboardFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.heroTop },
  page: { flexGrow: 1 },
  back: { position: 'absolute', top: spacing.sm, start: spacing.sm },
  sheet: {
    flexGrow: 1,
    marginTop: -radii.hero,
    padding: spacing.lg,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  form: { ...contentColumn, maxWidth: 440, flexGrow: 1, gap: 12 },
  words: { gap: spacing.sm, marginVertical: spacing.sm },
  footer: { marginTop: 'auto' },
}));
