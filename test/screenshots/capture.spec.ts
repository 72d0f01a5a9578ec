import type { Page } from '@playwright/test';
import { join } from 'node:path';
import sharp from 'sharp';
import { tours } from '../e2e/scenes';
import { test } from '../e2e/support/fixtures';
import { SCHEMES, setSystemScheme } from '../e2e/support/themes';

const GAP = 12;
/** With each size's place on the sheet. The walk carries on at the last. */
const SIZES = [
  { width: 820, height: 700, left: 0, top: 844 + GAP },
  { width: 320, height: 640, left: 2 * (390 + GAP), top: 0 },
  { width: 390, height: 844, left: 0, top: 0 },
];
const SHEET = {
  width: 3 * 390 + 2 * 320 + 4 * GAP,
  height: 844 + GAP + 700,
  channels: 3,
  background: 'grey',
} as const;

/** A browser has no setting that enlarges text alone, as a phone's does. */
function scaleText(page: Page, scale: number) {
  return page.evaluate(factor => {
    for (const text of document.querySelectorAll('[dir=auto]')) {
      // An animation overrides the app's styles without changing them.
      text.getAnimations().forEach(animation => animation.cancel());
      const { fontSize, lineHeight } = getComputedStyle(text);
      const scaled = {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: `calc(${lineHeight} * ${factor})`,
      };
      if (factor !== 1) {
        text.animate(scaled, { fill: 'forwards' });
      }
    }
  }, scale);
}

for (const [name, walk] of Object.entries(tours)) {
  test(name, ({ page, world }) =>
    walk({
      page,
      world,
      async scene(sceneName) {
        const stem = join(
          process.env.SCREENSHOTS_DIR!,
          sceneName.toLowerCase().replace(/\W+/g, '-'),
        );
        const pictures = [];
        for (const { width, height, left, top } of SIZES) {
          await page.setViewportSize({ width, height });
          for (const [column, scheme] of SCHEMES.entries()) {
            await setSystemScheme(page, scheme);
            const input = await page.screenshot({ path: `${stem}.${width}.${scheme}.png` });
            pictures.push({ input, top, left: left + column * (width + GAP) });
          }
        }
        await scaleText(page, 2);
        const large = await page.screenshot({ path: `${stem}.390.large-text.png` });
        pictures.push({ input: large, top: 0, left: SHEET.width - 390 });
        await scaleText(page, 1);
        await sharp({ create: SHEET }).composite(pictures).toFile(`${stem}.sheet.png`);
      },
    }),
  );
}
