import { type Tensor4D, tensor4d } from '@tensorflow/tfjs-core';
import { CHANNELS, type Picture } from './decodePhoto';
import { type Square, toPicture } from './geometry';

/** What a model takes: a side in pixels, and the values that stand for black and white. */
export interface ModelInput {
  size: number;
  black: number;
  white: number;
}

/** Adds the colour at (x, y), blended from its four nearest pixels. Outside the picture is black. */
function addColour(
  sums: Float32Array,
  offset: number,
  { pixels, width, height }: Picture,
  x: number,
  y: number,
): void {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  for (let row = Math.max(top, 0); row < Math.min(top + 2, height); row++) {
    for (let column = Math.max(left, 0); column < Math.min(left + 2, width); column++) {
      const weight = (1 - Math.abs(column + 0.5 - x)) * (1 - Math.abs(row + 0.5 - y));
      const source = (row * width + column) * CHANNELS;
      for (let channel = 0; channel < CHANNELS; channel++) {
        sums[offset + channel] =
          (sums[offset + channel] ?? 0) + weight * (pixels[source + channel] ?? 0);
      }
    }
  }
}

/** Cuts a square out of the picture and levels it, as a batch of one for a model. */
export function cropSquare(
  picture: Picture,
  square: Square,
  { size, black, white }: ModelInput,
): Tensor4D {
  // A selfie's face shrinks severalfold, and one sample a pixel would keep all the sensor's noise.
  const samplesAcross = Math.max(1, Math.floor(square.side / size));
  const gridSize = size * samplesAcross;
  const origin = toPicture(square, { x: 0.5 / gridSize, y: 0.5 / gridSize });
  const stepX = (Math.cos(square.angle) * square.side) / gridSize;
  const stepY = (Math.sin(square.angle) * square.side) / gridSize;

  const values = new Float32Array(size * size * CHANNELS);
  for (let row = 0; row < gridSize; row++) {
    for (let column = 0; column < gridSize; column++) {
      const pixel = Math.floor(row / samplesAcross) * size + Math.floor(column / samplesAcross);
      const x = origin.x + column * stepX - row * stepY;
      const y = origin.y + column * stepY + row * stepX;
      addColour(values, pixel * CHANNELS, picture, x, y);
    }
  }
  const gain = (white - black) / (255 * samplesAcross ** 2);
  return tensor4d(
    values.map(sum => black + sum * gain),
    [1, size, size, CHANNELS],
  );
}
