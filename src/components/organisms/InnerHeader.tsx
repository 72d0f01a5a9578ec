import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, touchTarget } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { HeaderBar } from './HeaderBar';

interface InnerHeaderProps {
  title: string;
  onBack?(): void;
  action?: ReactNode;
}

export function InnerHeader({ title, onBack, action }: InnerHeaderProps): ReactElement {
  return (
    <HeaderBar style={styles.row}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      </View>
      <Text
        heading
        variant="bar"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  side: { minWidth: touchTarget, flexDirection: 'row' },
  title: { flex: 1 },
});
