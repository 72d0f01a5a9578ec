import { type Tensor4D, tensor4d } from '@tensorflow/tfjs-core';
import type { Picture } from './decodePhoto';
import { type Square, toPicture } from './geometry';

/** What a model takes: a side in pixels, and the values that stand for black and white. */
export interface ModelInput {
  size: number;
  black: number;
  white: number;
}

/** Adds the colour at (x, y), blended from its four nearest pixels. Outside the picture is black. */
function addColour(
  sum: { red: number; green: number; blue: number },
  { pixels, width, height }: Picture,
  x: number,
  y: number,
): void {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  for (let row = Math.max(top, 0); row <= top + 1 && row < height; row++) {
    const rowWeight = 1 - Math.abs(row + 0.5 - y);
    for (let column = Math.max(left, 0); column <= left + 1 && column < width; column++) {
      const weight = rowWeight * (1 - Math.abs(column + 0.5 - x));
      const offset = (row * width + column) * 3;
      sum.red += weight * (pixels[offset] ?? 0);
      sum.green += weight * (pixels[offset + 1] ?? 0);
      sum.blue += weight * (pixels[offset + 2] ?? 0);
    }
  }
}

/**
 * Cuts a square out of the picture and levels it, as a batch of one for a model.
 * tfjs's `image.transform` does the same several times more slowly.
 */
export function cropSquare(
  picture: Picture,
  square: Square,
  { size, black, white }: ModelInput,
): Tensor4D {
  // A sample spans two pixels. A square that shrinks much more needs several, or its noise stays.
  const samples = Math.max(1, Math.round(square.side / size / 2));
  const gridSize = size * samples;
  const origin = toPicture(square, { x: 0.5 / gridSize, y: 0.5 / gridSize });
  const stepX = (Math.cos(square.angle) * square.side) / gridSize;
  const stepY = (Math.sin(square.angle) * square.side) / gridSize;
  const gain = (white - black) / (255 * samples ** 2);

  const values = new Float32Array(size * size * 3);
  let offset = 0;
  for (let top = 0; top < gridSize; top += samples) {
    for (let left = 0; left < gridSize; left += samples) {
      const sum = { red: 0, green: 0, blue: 0 };
      for (let row = top; row < top + samples; row++) {
        for (let column = left; column < left + samples; column++) {
          const x = origin.x + column * stepX - row * stepY;
          const y = origin.y + column * stepY + row * stepX;
          addColour(sum, picture, x, y);
        }
      }
      values[offset++] = black + sum.red * gain;
      values[offset++] = black + sum.green * gain;
      values[offset++] = black + sum.blue * gain;
    }
  }
  return tensor4d(values, [1, size, size, 3]);
}
