import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFrontCamera } from '../../hooks/useFrontCamera';
import type { Sitting } from '../../services/attempt/sitting';
import { radii, themedStyles, touchTarget } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { CameraFeed } from './CameraFeed';

/** The candidate's own picture during a camera test. It never interrupts them with a prompt. */
export function SelfView({ sitting }: { sitting: Sitting }): ReactElement {
  const styles = useStyles();
  const camera = useFrontCamera(on => sitting.reportCamera(on));
  if (camera.obstacle) {
    return (
      <IconButton
        icon={CameraOff}
        label="Your camera is off. Turn it on"
        color="danger"
        filled
        onPress={camera.clearObstacle}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={camera.isOn ? 'Your camera is on' : 'Your camera is starting'}
      style={styles.thumbnail}
    >
      <CameraFeed camera={camera} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  thumbnail: {
    width: touchTarget,
    height: touchTarget,
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.heroTop,
  },
}));
