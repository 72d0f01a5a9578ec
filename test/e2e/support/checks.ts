import type { Page } from '@playwright/test';
import type { NewTest } from '../../../dev/seed/records';
import { checkedCandidate } from '../../support/checkedCandidate';
import { profilePhoto } from '../../support/faces';
import type { World } from '../../support/world';
import { pointCameraAt } from './camera';
import { button } from './exam';
import { expect, openAs, setInFront } from './fixtures';

/** Screens lower in the stack stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const step = (page: Page, titleAndStatus: string) =>
  page.getByRole('group', { name: titleAndStatus });

/** Opens Pre-Test Checks as a new candidate, who has a profile photo if a face check needs one. */
export async function openChecks(
  page: Page,
  world: World,
  test: Partial<NewTest>,
  hasPhoto = test.faceCheckRequired,
) {
  const candidate = await checkedCandidate(world, test);
  const registered = hasPhoto ? await candidate.register(await profilePhoto()) : undefined;
  await openAs(page, world, {
    ...candidate.user,
    profilePhotoId: registered?.profilePhotoRef ?? null,
  });
  await button(page, 'Begin checks').click();
  return candidate;
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Proctor code' }).fill(code);
  await button(page, 'Verify').click();
}

/** A running stream keeps its picture, so this leaves the app and comes back. */
export async function faceCamera(page: Page, jpeg: Buffer) {
  await setInFront(page, false);
  await expect(page.locator('video')).toHaveCount(0);
  await pointCameraAt(jpeg);
  await setInFront(page, true);
}
