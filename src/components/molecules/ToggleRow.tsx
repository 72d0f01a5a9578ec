import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedStyles } from '../../theme';
import type { IconComponent } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Touchable } from '../atoms/Touchable';
import { useRowStyles } from './rowStyles';
import { RowText } from './RowText';

interface ToggleRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target with one name. */
export function ToggleRow({
  label,
  description,
  icon,
  value,
  onValueChange,
  disabled,
}: ToggleRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[rowStyles.row, disabled && rowStyles.disabled]}
    >
      {icon && <IconTile icon={icon} tone="note" />}
      <RowText title={label} subtitle={description} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  trackOn: { borderColor: colors.answeredEdge, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.outline },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
}));
