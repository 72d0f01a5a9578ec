import { rmSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

/** Each worker has a browser of its own, and so a picture of its own. */
const PICTURE_FILE = join(tmpdir(), `quillseal-camera-${process.pid}.mjpeg`);
process.once('exit', () => rmSync(PICTURE_FILE, { force: true }));

export const FAKE_CAMERA_ARGS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${PICTURE_FILE}`,
];

/** What the camera shows from the next time that it is turned on. */
export async function pointCameraAt(jpeg: Buffer) {
  // Swapped whole, as a running stream has the old file mapped into memory.
  await writeFile(`${PICTURE_FILE}.next`, jpeg);
  await rename(`${PICTURE_FILE}.next`, PICTURE_FILE);
}

export async function allowCamera(page: Page, jpeg: Buffer) {
  await pointCameraAt(jpeg);
  await page.context().grantPermissions(['camera']);
}

/** Compares thumbnails of the live picture and the photo. */
export function previewShows(page: Page, jpeg: Buffer) {
  return page.locator('video').evaluate(async (video: HTMLVideoElement, base64) => {
    const photo = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await Promise.all([
      photo.decode(),
      video.readyState > 1 || new Promise(ready => video.addEventListener('loadeddata', ready)),
    ]);
    const [live, wanted] = [video, photo].map(source => {
      const canvas = new OffscreenCanvas(32, 32).getContext('2d')!;
      canvas.drawImage(source, 0, 0, 32, 32);
      return [...canvas.getImageData(0, 0, 32, 32).data];
    });
    const farApart = live.filter((level, index) => Math.abs(level - wanted[index]) > 40);
    return farApart.length < live.length / 50;
  }, jpeg.toString('base64'));
}

/** Sees what a phone's privacy indicator would. Call it before opening the app. */
export async function watchIndicator(page: Page) {
  await page.addInitScript(() => {
    const tracks: MediaStreamTrack[] = [];
    Reflect.set(window, 'mediaTracks', tracks);
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await open(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
  });
  const tracks = () =>
    page.evaluate(() =>
      (Reflect.get(window, 'mediaTracks') as MediaStreamTrack[]).map(({ kind, readyState }) => ({
        kind,
        isLive: readyState === 'live',
      })),
    );
  const expectLit = (isLit: boolean) =>
    expect.poll(async () => (await tracks()).some(track => track.isLive)).toBe(isLit);
  return { tracks, expectLit };
}
