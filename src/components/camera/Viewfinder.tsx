import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { FrontCamera } from '../../hooks/useFrontCamera';
import { radii, spacing, themedStyles, useTheme } from '../../theme';
import { Button } from '../atoms/Button';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';
import { CameraFeed } from './CameraFeed';
import { FaceOutline } from './FaceOutline';

export const VIEWFINDER_MAX_WIDTH = 400;

interface ViewfinderProps {
  camera: FrontCamera;
  /** Ends the sentence "Camera access is needed to". */
  purpose: string;
  aspectRatio: number;
  outlined?: boolean;
  /** A captured JPEG in base64, shown over the live picture. */
  still?: string;
}

/** The live picture, or what stands in its way. It asks for permission as it appears. */
export function Viewfinder({
  camera,
  purpose,
  aspectRatio,
  outlined,
  still,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { obstacle, clearObstacle, isOn } = camera;

  const askPermission = useEffectEvent(clearObstacle);
  useEffect(() => {
    if (obstacle === 'undetermined') {
      askPermission();
    }
  }, [obstacle]);

  if (obstacle === 'denied' || obstacle === 'failed') {
    const { title, advice, action } = {
      denied: {
        title: `Camera access is needed to ${purpose}`,
        advice: 'Allow the camera for Quillseal in your phone’s settings, then come back here.',
        action: 'Open Settings',
      },
      failed: {
        title: 'The front camera isn’t working',
        advice: 'Close any other app that uses it. If this device has none, use another device.',
        action: 'Try again',
      },
    }[obstacle];
    return (
      <View style={styles.obstacle}>
        <IconTile icon={CameraOff} tone="warning" size={48} round />
        <Text role="alert" variant="cardTitle" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {advice}
        </Text>
        <Button label={action} onPress={clearObstacle} style={styles.action} />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={still ? 'The photo you took' : 'Live picture from the front camera'}
      style={[styles.frame, { aspectRatio }]}
    >
      <CameraFeed camera={camera} />
      {!isOn && <ActivityIndicator aria-hidden color={colors.onHero} />}
      {outlined && <FaceOutline />}
      {still !== undefined && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${still}` }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    maxWidth: VIEWFINDER_MAX_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.heroTile,
  },
  obstacle: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
}));
