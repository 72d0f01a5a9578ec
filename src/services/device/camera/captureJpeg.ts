import { toBase64 } from '@exodus/bytes/base64.js';
import type { CameraPhotoOutput } from 'react-native-vision-camera';

const LONGER_SIDE_PIXELS = 960;
const JPEG_QUALITY = 85;

/** Drawing the photo into an image turns its pixels upright, which its own file data does not. */
export async function captureJpeg(output: CameraPhotoOutput): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  // The camera has few buffers, so none waits for the garbage collector.
  const upright = await photo.toImageAsync().finally(() => photo.dispose());
  try {
    const { width, height } = upright;
    const scale = Math.min(1, LONGER_SIDE_PIXELS / Math.max(width, height));
    const resized = await upright.resizeAsync(
      Math.round(width * scale),
      Math.round(height * scale),
    );
    const jpeg = await resized
      .toEncodedImageDataAsync('jpg', JPEG_QUALITY)
      .finally(() => resized.dispose());
    return toBase64(new Uint8Array(jpeg.buffer));
  } finally {
    // Not sooner: on Android, a resize to the same size can share its source's bitmap.
    upright.dispose();
  }
}
