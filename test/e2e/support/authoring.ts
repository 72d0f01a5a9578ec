import type { Page } from '@playwright/test';
import type { KeyedQuestion, QuestionType } from '../../../core/contract';
import { QUESTION_TYPES } from '../../../core/text/authoringWords';
import { button } from './exam';
import { expect } from './fixtures';

interface Details {
  title: string;
  windowStart?: number;
  windowEnd?: number;
  durationMin?: number;
  proctorCode?: string;
}

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Opens the picker and fills it in, from a local time such as "2031-03-30 09:00". */
export async function pickLocalTime(page: Page, label: 'Opens' | 'Closes', localTime: string) {
  const [year, month, day, hour, minute] = localTime.split(/\D/).map(Number);
  const opener = button(page, new RegExp(`^${label}: `));
  const before = new Date(await opener.innerText());
  await opener.click();
  const monthsAway = (year - before.getFullYear()) * 12 + month - 1 - before.getMonth();
  for (let turned = 0; turned < Math.abs(monthsAway); turned += 1) {
    await button(page, monthsAway > 0 ? 'Next' : 'Prev').click();
  }
  await button(page, String(day)).click();
  await field(page, 'Hour (0–23)').fill(String(hour));
  await field(page, 'Minute').fill(String(minute));
}

async function setInstant(page: Page, label: 'Opens' | 'Closes', instant: number | undefined) {
  if (instant !== undefined) {
    const localTime = await page.evaluate(time => new Date(time).toLocaleString('sv'), instant);
    await pickLocalTime(page, label, localTime);
    await button(page, /^Set /).click();
  }
}

/** From Tests. It ends in the editor, where the helpers below begin and end. */
export async function createTest(page: Page, details: Details) {
  await button(page, 'New test').click();
  await field(page, 'Title').fill(details.title);
  await setInstant(page, 'Opens', details.windowStart);
  await setInstant(page, 'Closes', details.windowEnd);
  await field(page, 'Duration in minutes').fill(String(details.durationMin ?? 30));
  if (details.proctorCode) {
    await page.getByRole('switch', { name: 'Proctor' }).click();
    await field(page, 'Proctor code').fill(details.proctorCode);
  }
}

async function chooseType(page: Page, type: QuestionType) {
  await button(page, /^Question type: /).click();
  await page.getByRole('radio', { name: QUESTION_TYPES[type].name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Types a question from the seed's builders into the open form. */
export async function fillQuestion(page: Page, question: KeyedQuestion) {
  await chooseType(page, question.type);
  await field(page, 'Question').fill(question.prompt);
  if ('options' in question) {
    await fillParts(
      page,
      'Option',
      question.options.map(option => option.text),
    );
    for (const key of [question.answerKey].flat()) {
      const place = question.options.findIndex(option => option.id === key) + 1;
      await page.getByLabel(`Option ${place} is correct`).click();
    }
    await field(page, 'Negative marks').fill(String(question.negativeMarks));
  } else if (question.type === 'short') {
    await field(page, 'Correct answer').fill(question.answerKey);
  } else if (question.type === 'fill') {
    for (const [index, answer] of question.answerKey.entries()) {
      await field(page, `Answer for blank ${index + 1}`).fill(answer);
    }
  } else if (question.type === 'drag') {
    await fillParts(
      page,
      'Token',
      question.tokens.map(token => token.text),
    );
    await fillParts(
      page,
      'Slot',
      question.slots.map(slot => slot.label),
    );
    for (const [index, slot] of question.slots.entries()) {
      const token = question.tokens.find(({ id }) => id === question.answerKey[slot.id])!;
      await page
        .getByRole('radiogroup', { name: `Correct token for slot ${index + 1}` })
        .getByRole('radio', { name: token.text, exact: true })
        .click();
    }
  }
  await field(page, 'Marks').fill(String(question.marks));
}

async function fillParts(page: Page, noun: string, texts: string[]) {
  const present = await page.getByRole('textbox', { name: noun }).count();
  for (let extra = present; extra > texts.length; extra -= 1) {
    await button(page, `Remove ${noun} ${extra}`).click();
  }
  for (const [index, text] of texts.entries()) {
    if (index >= present) {
      await button(page, `Add ${noun.toLowerCase()}`).click();
    }
    await field(page, `${noun} ${index + 1}`).fill(text);
  }
}

export async function addQuestions(page: Page, questions: KeyedQuestion[]) {
  await tab(page, 'Questions').click();
  await button(page, 'Add question').click();
  for (const question of questions) {
    await fillQuestion(page, question);
    await button(page, question === questions.at(-1) ? 'Save' : 'Save and add another').click();
  }
}

export async function pasteCandidates(page: Page, list: string) {
  await tab(page, 'Details').click();
  await button(page, /^Assign candidates/).click();
  await field(page, 'E-mail addresses').fill(list);
  await button(page, /^Add .*candidates?$/).click();
  await expect(page.getByRole('group', { name: /^Added: / })).toBeVisible();
}

export async function assignCandidates(page: Page, emails: string[]) {
  await pasteCandidates(page, emails.join('\n'));
  await button(page, 'Back').click();
}

export async function publishTest(page: Page) {
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();
  await shown(page, 'Test published');
}
