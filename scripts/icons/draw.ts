// Draws every launcher icon, the notification icon and the splash logo from mark.svg.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const MARK = 'scripts/icons/mark.svg';
const NAVY = '#1A2151';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Quillseal/Images.xcassets';
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const plate = (radius: string): string =>
  `<rect width="100%" height="100%" rx="${radius}" fill="${NAVY}"/>`;

/** The mark, centred on a square of `side` pixels and taking `share` of its width. */
async function draw(side: number, share: number, background = ''): Promise<Buffer> {
  const width = 2 * Math.round((side * share) / 2);
  const mark = await sharp(MARK).resize(width, width).toBuffer();
  const square = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${background}</svg>`;
  return sharp(Buffer.from(square))
    .composite([{ input: mark }])
    .png()
    .toBuffer();
}

/** Android tints these icons by their alpha alone, so the dark quill becomes a hole in the seal. */
async function silhouette(side: number, share: number): Promise<Buffer> {
  const onBlack = await sharp(await draw(side, share))
    .flatten()
    .toBuffer();
  const alpha = await sharp(onBlack).linear(2, -80).extractChannel('green').toBuffer();
  return sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
    .joinChannel(alpha)
    .png()
    .toBuffer();
}

function save(file: string, picture: Buffer): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, picture);
}

async function drawForAndroid(): Promise<void> {
  for (const [density, dp] of Object.entries(PIXELS_PER_DP)) {
    const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
    const drawable = `${ANDROID}/drawable-${density}`;
    save(`${launcher}.png`, await draw(48 * dp, 0.76, plate('22%')));
    save(`${launcher}_round.png`, await draw(48 * dp, 0.76, plate('50%')));
    // A launcher shows only the middle two thirds of an adaptive icon's layers.
    save(`${launcher}_foreground.png`, await draw(108 * dp, 0.5));
    save(`${launcher}_monochrome.png`, await silhouette(108 * dp, 0.5));
    save(`${drawable}/ic_notification.png`, await silhouette(24 * dp, 0.92));
    save(`${drawable}/bootsplash_logo.png`, await draw(288 * dp, 120 / 288));
  }
}

async function drawForIos(): Promise<void> {
  // The App Store refuses an icon that has an alpha channel. Xcode derives the smaller sizes.
  const icon = sharp(await draw(1024, 0.74, plate('0'))).removeAlpha();
  save(`${IOS}/AppIcon.appiconset/icon.png`, await icon.toBuffer());
  for (const scale of [1, 2, 3]) {
    save(`${IOS}/BootSplashLogo.imageset/logo@${scale}x.png`, await draw(120 * scale, 1));
  }
}

void Promise.all([drawForAndroid(), drawForIos()]);
