import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedStyles } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { useRowStyles } from './rowStyles';
import { RowText } from './RowText';

interface ChoiceRowProps {
  kind: 'radio' | 'checkbox';
  label: string;
  description?: string;
  checked: boolean;
  onPress(): void;
  disabled?: boolean;
}

export function ChoiceRow({
  kind,
  label,
  description,
  checked,
  onPress,
  disabled,
}: ChoiceRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const isRadio = kind === 'radio';
  const mark = isRadio ? (
    <View style={styles.dot} />
  ) : (
    <Icon icon={Check} size={16} color="onStatus" strokeWidth={3} />
  );
  return (
    <Touchable
      role={kind}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[rowStyles.row, checked && styles.checkedRow, disabled && rowStyles.disabled]}
    >
      <View style={[styles.control, isRadio && styles.round, checked && styles.checkedControl]}>
        {checked && mark}
      </View>
      <RowText variant="question" title={label} subtitle={description} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  checkedRow: {
    padding: 13,
    borderWidth: 2,
    borderColor: colors.success,
    backgroundColor: colors.successBg,
  },
  control: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  round: { borderRadius: radii.pill },
  checkedControl: { borderColor: colors.success, backgroundColor: colors.success },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.onStatus },
}));
