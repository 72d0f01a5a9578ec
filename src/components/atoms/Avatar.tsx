import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { radii, themedStyles } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A JPEG in base64. */
  photo?: string | null;
  size?: number;
}

function initialsOf(name: string): string {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [first, others.pop()].join('').toUpperCase();
}

export function Avatar({ name, photo, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.avatar, square]}>
      {photo ? (
        <Image source={{ uri: `data:image/jpeg;base64,${photo}` }} style={square} />
      ) : (
        <Text
          variant="cardTitle"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
