import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing, themedStyles } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'testID'
> {
  onPress?(): void;
  /** A lime border, for the card that wants attention now. */
  highlighted?: boolean;
}

export function Card({ onPress, highlighted, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, highlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: 12,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  highlighted: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.accent },
}));
