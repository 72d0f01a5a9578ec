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
