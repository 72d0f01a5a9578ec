import type { Page } from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';
import { tours } from './scenes';
import { expect, test } from './support/fixtures';
import { SCHEMES, setSystemScheme } from './support/themes';

const WCAG_21_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function accessViolations(page: Page) {
  const { violations } = await page.evaluate(
    runOnly => (window as any).axe.run({ runOnly, resultTypes: ['violations'] }) as axe.AxeResults,
    WCAG_21_AA,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Photos are left out: they are as bright as the room was. */
async function medianBrightness(page: Page) {
  const pixels = await sharp(
    await page.screenshot({ type: 'jpeg', style: 'video, [role=img] { opacity: 0 }' }),
  )
    .resize(40)
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.sort()[Math.floor(pixels.length / 2)] / 255;
}

for (const [name, walk] of Object.entries(tours)) {
  test(
    `${name}: each state is accessible, can be dark, and calls only our server`,
    { tag: ['@a11y', '@check-11'] },
    async ({ page, world, baseURL }) => {
      test.slow();
      const origins = new Set<string>();
      page.on(
        'request',
        request => !request.url().startsWith('data:') && origins.add(new URL(request.url()).origin),
      );
      await page.addInitScript(axe.source);

      await walk({
        page,
        world,
        async scene(sceneName) {
          for (const scheme of SCHEMES) {
            await setSystemScheme(page, scheme);
            // Polled, since a toast has poor contrast while it fades.
            await expect
              .poll(() => accessViolations(page), {
                message: `${sceneName}, ${scheme}`,
                timeout: 40_000,
              })
              .toEqual([]);
          }
          expect(await medianBrightness(page), `${sceneName} is dark`).toBeLessThan(0.3);
        },
      });

      expect([...origins]).toEqual([new URL(baseURL!).origin]);
    },
  );
}
