import type { Page } from '@playwright/test';

export const SCHEMES = ['light', 'dark'] as const;

/** Waits for the next paint, and for any sheet or dialog to finish arriving. */
async function settled(page: Page) {
  await page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });
}

export async function setSystemScheme(page: Page, colorScheme: (typeof SCHEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  await settled(page);
}
