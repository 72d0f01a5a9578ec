import { add, avgPool, image, mul, type Tensor4D, tensor4d } from '@tensorflow/tfjs-core';
import { CHANNELS, type Picture } from './decodePhoto';
import { type Square, toPicture } from './geometry';

/** What a model takes: a side in pixels, and the values that stand for black and white. */
export interface ModelInput {
  size: number;
  black: number;
  white: number;
  /** Average the pixels of a large square instead of skipping some: slower, but less noisy. */
  antialias: boolean;
}

/** Cuts a square out of the picture and levels it, as a batch of one. Call it inside `tidy`. */
export function cropSquare(
  { pixels, width, height }: Picture,
  square: Square,
  { size, black, white, antialias }: ModelInput,
): Tensor4D {
  const samplesAcross = antialias ? Math.ceil(square.side / size) : 1;
  const gridSize = size * samplesAcross;
  const stepX = (Math.cos(square.angle) * square.side) / gridSize;
  const stepY = (Math.sin(square.angle) * square.side) / gridSize;
  // `transform` counts from the first pixel's centre, and a Point from its corner.
  const first = toPicture(square, { x: 0.5 / gridSize, y: 0.5 / gridSize });
  const samples = image.transform(
    tensor4d(new Float32Array(pixels), [1, height, width, CHANNELS]),
    [[stepX, -stepY, first.x - 0.5, stepY, stepX, first.y - 0.5, 0, 0]],
    'bilinear',
    'constant',
    0,
    [gridSize, gridSize],
  );
  const crop = avgPool(samples, samplesAcross, samplesAcross, 'valid');
  return add(mul(crop, (white - black) / 255), black);
}
