import {
  avgPool,
  conv2d,
  mean,
  moments,
  slice,
  type Tensor,
  type Tensor4D,
  tensor4d,
  tidy,
} from '@tensorflow/tfjs-core';
import { cropSquare, type ModelInput } from './cropSquare';
import type { Picture } from './decodePhoto';
import type { Square } from './geometry';

const INPUT: ModelInput = { size: 112, black: 0, white: 255 };
/** From the brows to the lips in an aligned crop, so that the background has no say. */
const FEATURES = { top: 36, left: 24, height: 68, width: 64 };
const LAPLACIAN = [0, 1, 0, 1, -4, 1, 0, 1, 0];
/** In grey levels. A lit face has about 35. */
const MIN_CONTRAST = 4;
/** Edge strength over contrast, so that light and skin tone cancel out. In focus is about 0.9. */
const MIN_SHARPNESS = 0.3;

function deviation(values: Tensor): number {
  return Math.sqrt(moments(values).variance.dataSync()[0] ?? 0);
}

/** To the model, all blurred or unlit faces look alike, so two of them would pass as one person. */
export function isClear(picture: Picture, crop: Square): boolean {
  return tidy(() => {
    const { top, left, height, width } = FEATURES;
    const features = slice(cropSquare(picture, crop, INPUT), [0, top, left], [1, height, width]);
    // Halving the size keeps sensor noise from counting as detail.
    const grey = avgPool(mean<Tensor4D>(features, -1, true), 2, 2, 'valid');
    const edges = conv2d(grey, tensor4d(LAPLACIAN, [3, 3, 1, 1]), 1, 'valid');
    const contrast = deviation(grey);
    return contrast >= MIN_CONTRAST && deviation(edges) / contrast >= MIN_SHARPNESS;
  });
}
