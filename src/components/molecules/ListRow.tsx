import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { Icon, type IconComponent } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Touchable } from '../atoms/Touchable';
import { useRowStyles } from './rowStyles';
import { RowText } from './RowText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** Without a frame of its own, for use inside a card. */
  bare?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  bare,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useRowStyles();
  const row = [styles.row, bare && styles.bare];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <RowText title={title} subtitle={subtitle} />
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={row}>
      {content}
    </Touchable>
  ) : (
    <View style={row}>{content}</View>
  );
}
