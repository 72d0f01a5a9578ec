import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing, themedStyles } from '../../theme';
import { Icon, type IconComponent } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { FieldMessage } from './FieldMessage';

interface PickerFieldProps {
  label: string;
  value: string;
  onPress(): void;
  icon?: IconComponent;
  error?: string;
  hint?: string;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  value,
  onPress,
  icon = ChevronDown,
  error,
  hint,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="heading">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Text style={styles.value}>{value}</Text>
        <Icon icon={icon} color="muted" />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
