import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { parseMarks } from '../../support/hall';
import { button } from './exam';

export const press = (page: Page, name: string) => button(page, name).click();
export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
export const showTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const candidateRow = (page: Page, name: string) => page.getByRole('button', { name });

/** From the admin's list of tests. The helpers below start and end on the screen that this opens. */
export async function openCandidates(page: Page, title = 'Physics Midterm') {
  await press(page, `Candidates: ${title}`);
}

export async function resetLockedCandidate(page: Page, name: string) {
  await candidateRow(page, name).click();
  await press(page, 'Reset proctor tries');
  await expect(page.getByRole('group', { name: 'Locked out' })).toBeHidden();
  await press(page, 'Back');
}

/** Grades every answer to one question. */
export async function gradeQuestion(
  page: Page,
  number: number,
  marksByName: Record<string, number>,
) {
  await showTab(page, 'Grading');
  await page.getByText(`Question ${number}`, { exact: true }).filter({ visible: true }).click();
  const names = Object.keys(marksByName);
  for (let graded = 1; graded <= names.length; graded += 1) {
    const label = await page.getByRole('article').getAttribute('aria-label');
    const marks = marksByName[label!.replace('Answer by ', '')];
    await page.getByRole('textbox', { name: 'Marks out of' }).fill(String(marks));
    await press(page, graded < names.length ? 'Save and next' : 'Save');
    await expect(page.getByText(`${graded}/${names.length} graded`)).toBeVisible();
  }
  await press(page, 'Done');
  await showTab(page, 'Candidates');
}

/** The downloaded file's rows, by heading. */
export async function exportMarks(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export marks'),
  ]);
  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/marks\.csv$/);
  expect(bytes.toString()).toMatch(/^\uFEFF/);
  return parseMarks(bytes);
}
