// Cut from the samples in @vladmandic/human, so that the repository holds nobody's photo. Each is a
// 480×640 baseline JPEG, which Chromium's fake camera plays when saved with the ending `.mjpeg`.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Region } from 'sharp';

const PACKAGE = join(__dirname, '../../node_modules/@vladmandic/human');
const FRAME = { width: 480, height: 640, channels: 3, background: '#f0f0f0' } as const;
const CENTRED = { left: 40, top: 120, width: 400, height: 400 };

async function embeddedSample(name: 'face' | 'body') {
  const source = await readFile(join(PACKAGE, 'src/sample.ts'), 'utf8');
  const [, base64 = ''] = source.slice(source.indexOf(`export const ${name}`)).split('`');
  return Buffer.from(base64, 'base64');
}

const closeUp = () => embeddedSample('face');

const turnedHead = async () =>
  sharp(await embeddedSample('body'))
    .extract({ left: 490, top: 0, width: 210, height: 210 })
    .toBuffer();

const stranger = () =>
  sharp(join(PACKAGE, 'assets/screenshot-faceid.jpg'))
    .extract({ left: 15, top: 143, width: 138, height: 138 })
    .toBuffer();

async function photoOf(...faces: [Buffer, Region][]): Promise<Buffer> {
  const layers = await Promise.all(
    faces.map(async ([face, { left, top, width, height }]) => ({
      input: await sharp(face).resize(width, height).toBuffer(),
      left,
      top,
    })),
  );
  return sharp({ create: FRAME }).composite(layers).jpeg({ quality: 90 }).toBuffer();
}

/** The candidate, as registered. */
export const profilePhoto = async () => photoOf([await closeUp(), CENTRED]);

/** The candidate again, from another angle and in other light. */
export const samePersonPhoto = async () => photoOf([await turnedHead(), CENTRED]);

export const otherPersonPhoto = async () => photoOf([await stranger(), CENTRED]);

export const noFacePhoto = () => photoOf();

export const twoFacesPhoto = async () =>
  photoOf(
    [await closeUp(), { left: 0, top: 210, width: 220, height: 220 }],
    [await stranger(), { left: 220, top: 190, width: 260, height: 260 }],
  );

/** The candidate, with someone else far behind. */
export const bystanderPhoto = async () =>
  photoOf(
    [await closeUp(), CENTRED],
    [await stranger(), { left: 310, top: 0, width: 170, height: 170 }],
  );
