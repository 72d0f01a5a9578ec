import type { GraphModel } from '@tensorflow/tfjs-converter';
import { add, div, norm, reverse, type Tensor, tidy } from '@tensorflow/tfjs-core';
import { cropSquare, type ModelInput } from './cropSquare';
import type { Picture } from './decodePhoto';
import { packEmbedding } from './embedding';
import type { Square } from './geometry';

const INPUT: ModelInput = { size: 112, black: -127.5 / 128, white: 127.5 / 128 };
const WIDTH_AXIS = 2;

/** Averages the face with its mirror image, so it doesn't matter whether a front camera mirrors. */
export function embedFace(embedder: GraphModel, picture: Picture, crop: Square): Buffer {
  const unitVector = tidy(() => {
    const face = cropSquare(picture, crop, INPUT);
    const sum = add(
      embedder.execute(face) as Tensor,
      embedder.execute(reverse(face, WIDTH_AXIS)) as Tensor,
    );
    return div(sum, norm(sum)).dataSync<'float32'>();
  });
  return packEmbedding(unitVector);
}
