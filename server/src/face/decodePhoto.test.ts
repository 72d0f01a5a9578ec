import sharp from 'sharp';
import { profilePhoto } from '../../../test/support/faces';
import { decodePhoto } from './decodePhoto';

let photo: Buffer;
beforeAll(async () => {
  photo = await profilePhoto();
});

it.each([
  ['a JPEG', image => image],
  ['a CMYK JPEG', image => image.toColourspace('cmyk')],
  ['a grey JPEG', image => image.toColourspace('b-w')],
  ['a grey, translucent PNG', image => image.ensureAlpha(0.5).toColourspace('b-w').png()],
  ['a 16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['a WebP', image => image.webp()],
])('decodes %s to three bytes a pixel', async (_, convert) => {
  const picture = await decodePhoto(await convert(sharp(photo)).toBuffer());
  expect(picture).toHaveProperty('pixels.length', 480 * 640 * 3);
});

it.each([
  ['an empty upload', () => Buffer.alloc(0)],
  ['a document', () => Buffer.from('%PDF-1.7')],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a TIFF', () => sharp(photo).tiff().toBuffer()],
  ['half a JPEG', () => photo.subarray(0, photo.length / 2)],
  ['noise behind a JPEG signature', () => Buffer.from(photo).fill('noise', 3)],
])('finds %s unreadable', async (_, upload) => {
  expect(await decodePhoto(await upload())).toEqual({ problem: 'unreadable_photo' });
});

it('refuses a small file that declares billions of pixels', async () => {
  const bomb = Buffer.from(photo);
  const heightAt = bomb.indexOf('ffc0', 0, 'hex') + 5;
  bomb.writeUInt16BE(60_000, heightAt);
  bomb.writeUInt16BE(60_000, heightAt + 2);

  expect(await decodePhoto(bomb)).toEqual({ problem: 'photo_too_large' });
});

it('refuses a file over 10 MiB', async () => {
  const padded = Buffer.concat([photo], 10 * 1024 * 1024 + 1);
  expect(await decodePhoto(padded)).toEqual({ problem: 'photo_too_large' });
});
