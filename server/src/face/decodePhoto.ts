import sharp from 'sharp';
import type { PhotoProblem } from './faceMatcher';

/** Upright sRGB pixels, three bytes each, row by row. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const MAX_BYTES = 10 * 1024 * 1024;
const MAX_PIXELS = 4096 * 4096;
const LONGEST_SIDE = 640;
const JPEG_QUALITY = 85;
/** JPEG, PNG and WebP, in hex. Checked first, so that no upload reaches sharp's other parsers. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

// No photo is seen twice, so the cache would only hold on to faces.
sharp.cache(false);

export async function decodePhoto(photo: Uint8Array): Promise<Picture | { problem: PhotoProblem }> {
  if (photo.length > MAX_BYTES) {
    return { problem: 'photo_too_large' };
  }
  if (!SIGNATURES.test(Buffer.from(photo.subarray(0, SIGNATURE_BYTES)).toString('hex'))) {
    return { problem: 'unreadable_photo' };
  }
  try {
    const header = await sharp(photo, { limitInputPixels: false }).metadata();
    if (header.width * header.height > MAX_PIXELS) {
      return { problem: 'photo_too_large' };
    }
    // Some phones write JPEGs that decode well but with a warning.
    const { data, info } = await sharp(photo, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return { problem: 'unreadable_photo' };
  }
}

/** Built from bare pixels, so nothing else in the upload can survive. */
export function encodeJpeg({ pixels, width, height }: Picture): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
