import Cross from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radii, spacing, themedStyles } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { Overlay } from './Overlay';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
}

export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  scroll = true,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} style={styles.stage}>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text heading variant="bar" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={Cross} label="Close" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: 12, padding: spacing.md, paddingTop: spacing.sm },
}));
