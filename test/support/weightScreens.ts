import { expect, type Page } from '@playwright/test';

/** Fills in the open weigh-in sheet and saves it. */
export async function submitWeight(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Weight' }).fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
}

export async function addWeighIn(page: Page, text: string) {
  await page.getByRole('button', { name: 'Add weigh-in' }).click();
  await submitWeight(page, text);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** `name` is the row's whole text, such as "Today Pending 81.4 kg". */
export function getWeighInRow(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function fillGoal(page: Page, start: string, goal: string) {
  await page.getByRole('textbox', { name: 'Start weight' }).fill(start);
  await page.getByRole('textbox', { name: 'Goal weight' }).fill(goal);
}
