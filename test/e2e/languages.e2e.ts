import { expect, type Page } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { LANGUAGES } from '@wayfellow/core/languages';
import type { english } from '@/locales/en/index';
import { PSEUDO_LOCALE } from '../../dev/pseudoLocale';
import { test } from '../support/browserTest';
import { buildHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { checkText, loadStrings } from '../support/checkText';
import { createGroup } from '../support/testGroups';
import { getHistory } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser, signIn } from '../support/testUsers';

const EMAIL = 'ana@example.com';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name }).fill(text);
}

async function signUp(page: Page, server: TestServer, { onboarding, common }: typeof english) {
  await clickButton(page, onboarding.welcome.signIn);
  await fillField(page, onboarding.email.label, EMAIL);
  await clickButton(page, onboarding.email.submit);
  await page.getByLabel(onboarding.code.label).waitFor();
  await fillField(page, onboarding.code.label, server.mailbox.getLatestCode(EMAIL));
  await clickButton(page, onboarding.code.submit);

  await fillField(page, onboarding.ageGate.day, '17');
  await fillField(page, onboarding.ageGate.month, '5');
  await fillField(page, onboarding.ageGate.year, '1990');
  await checkText(page, 'age-gate');
  await clickButton(page, common.actions.continue);
  await clickButton(page, onboarding.ageGate.confirm.replace('{{age}}', '35'));
  await page.getByText(onboarding.disclaimer.title).waitFor();
  await checkText(page, 'disclaimer');
  await clickButton(page, onboarding.disclaimer.accept);
  await fillField(page, onboarding.name.label, 'Άννα');
  await checkText(page, 'display-name');
  await clickButton(page, common.actions.continue);
  await page.getByText(onboarding.health.title).waitFor();
  await checkText(page, 'health-permission');
  await clickButton(page, common.actions.continue);
}

for (const locale of [PSEUDO_LOCALE, ...LANGUAGES]) {
  test(`a new member completes a target typed as 10.000 @${locale}`, async ({
    server,
    openApp,
  }) => {
    const strings = await loadStrings(locale);
    const { groups, challenges } = strings;
    const healthRecords = buildHealthRecords(10_400, { source: 'Ρολόι', minutes: 100 });
    const page = await openApp({ locale, deviceState: { healthRecords } });
    await signUp(page, server, strings);

    await clickButton(page, groups.createAction);
    await fillField(page, groups.nameLabel, 'Παρέα');
    await fillField(page, groups.targets.daily, '10.000');
    await clickButton(page, groups.create.submit);
    await page.getByText(groups.invite.newTitle).waitFor();
    await page.goto('/challenges');

    const dailyCard = page.getByRole('button', { name: `${challenges.periods.daily}:` });
    await expect(dailyCard).toHaveAccessibleName(new RegExp(challenges.status.completed));
    await expect(dailyCard).toContainText((10_400).toLocaleString(locale));
    await checkText(page, 'challenge-completed');
    const ana = await signIn(server, EMAIL);
    const [group] = (await ana.call(groupRoutes.listGroups)).groups;
    const { daily } = await ana.call(scoreRoutes.getChallenges, { params: { id: group!.id } });
    expect(daily).toMatchObject({ target: 10_000, verifiedValue: 10_400, status: 'completed' });
  });

  test(`a weight typed as 81,4 is saved @${locale}`, async ({ server, openApp }) => {
    const { weight, common } = await loadStrings(locale);
    const ana = await createUser(server, 'Άννα', { email: EMAIL });
    const page = await openApp({ user: ana, locale, path: '/my-weight' });

    await clickButton(page, weight.weighIns.add);
    await fillField(page, weight.weighIns.field, '81,4');
    await checkText(page, 'weigh-in');
    await clickButton(page, common.actions.save);

    await expect(page.getByRole('button', { name: (81.4).toLocaleString(locale) })).toBeVisible();
    await expect.poll(() => getHistory(ana)).toMatchObject([{ kg: 81.4 }]);
  });
}

test('a language chosen in Profile applies to the tabs that are already open', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/challenges' });
  await expect(page.getByText(/Wednesday,? 4 March/)).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Language' }).click();
  await checkScreen(page, 'language-sheet');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('tab', { name: 'Retos' }).click();

  await expect(page.getByText('miércoles, 4 de marzo')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reto diario:' })).toBeVisible();
});
