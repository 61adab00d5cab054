import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { renderApp, runAndSettle, tapButton } from '../../test/support/renderApp';
import { createTestLocalization } from '../../test/support/testLocalization';
import type { TestPhone } from '../../test/support/testPhone';
import { EXPECTED_TEXTS, setUpScreen } from './screenTable';

function setPhoneLanguage({ services }: TestPhone, languageTag: string) {
  Object.assign(services.localization, createTestLocalization(languageTag));
}

/** Leaves the app for the system's settings, and returns. */
function changePhoneLanguage(phone: TestPhone, languageTag: string) {
  return runAndSettle(() => {
    phone.setForeground(false);
    setPhoneLanguage(phone, languageTag);
    phone.setForeground(true);
  });
}

async function chooseLanguage(name: string) {
  await tapButton(/Language/);
  await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}

function listTexts() {
  return screen.getAllByText(/\p{L}/u).map(({ props }) => String(props.children));
}

test("a signed-out app follows the phone's language", async () => {
  const { phone } = await setUpScreen('/welcome');
  setPhoneLanguage(phone, 'es-MX');

  await renderApp(phone, '/welcome');

  expect(screen.getByText('Entrar con correo')).toBeOnTheScreen();
});

test('an unsupported language gets English dates too', async () => {
  const { phone } = await setUpScreen('/profile');
  setPhoneLanguage(phone, 'fr-FR');

  await renderApp(phone, '/profile');

  expect(screen.getByText(/^Walking since .*Mar\b/)).toBeOnTheScreen();
});

test.each(Object.keys(EXPECTED_TEXTS))(
  "after a change of the phone's language, %s reads as after a restart",
  async (routePath) => {
    const { phone, getPath } = await setUpScreen(routePath);
    // A first visit has texts that show only once.
    await renderApp(phone, getPath());
    await runAndSettle();
    await renderApp(phone, getPath());
    await changePhoneLanguage(phone, 'de-DE');
    const texts = listTexts();

    await renderApp(phone, getPath());
    await runAndSettle();

    expect(texts).toEqual(listTexts());
  },
);

test('the choice in Profile overrides the phone, also after an offline restart', async () => {
  const { phone } = await setUpScreen('/profile');
  await renderApp(phone, '/profile');
  await chooseLanguage('Deutsch');
  await runAndSettle(() => phone.setOnline(false));

  await renderApp(phone, '/profile');

  expect(screen.getByText('Abmelden')).toBeOnTheScreen();
});

test('a choice made offline reaches the server with the connection', async () => {
  const { phone } = await setUpScreen('/profile');
  await renderApp(phone, '/profile');
  await runAndSettle(() => phone.setOnline(false));
  await chooseLanguage('Español');

  await runAndSettle(() => phone.setOnline(true));

  expect(await phone.call(accountRoutes.getMe)).toMatchObject({ locale: 'es' });
});

test('scheduled reminders change their language without a connection', async () => {
  const { phone } = await setUpScreen('/profile');
  phone.push.isAllowed = async () => true;
  await renderApp(phone, '/profile');
  await runAndSettle(() => phone.setOnline(false));
  const englishTitles = phone.push.scheduled.map(({ title }) => title);

  await chooseLanguage('Deutsch');

  const titles = phone.push.scheduled.map(({ title }) => title);
  expect(titles).toContain('Heute ist noch Zeit');
  expect(titles.filter((title) => !englishTitles.includes(title))).toHaveLength(
    englishTitles.length,
  );
});

test("today's reminder survives a change of language after an offline restart", async () => {
  const { phone, server } = await setUpScreen('/profile');
  phone.push.isAllowed = async () => true;
  await renderApp(phone, '/profile');
  await runAndSettle(() => phone.setOnline(false));
  await renderApp(phone, '/profile');

  await chooseLanguage('Deutsch');

  expect(phone.push.scheduled).toContainEqual(
    expect.objectContaining({
      id: `daily.${server.state.getToday()}`,
      title: 'Heute ist noch Zeit',
    }),
  );
});

test("a field's error from the server follows a change of language", async () => {
  const { phone } = await setUpScreen('/invite/[code]');
  await renderApp(phone, '/invite/ZZZZ2222');
  await tapButton('Join group');

  await changePhoneLanguage(phone, 'de-DE');

  expect(screen.getByText(/^Der Einladungscode ist ungültig/)).toBeOnTheScreen();
});

test("requests name the app's language", async () => {
  const { phone } = await setUpScreen('/');
  setPhoneLanguage(phone, 'de-CH');

  await renderApp(phone, '/');

  expect(phone.requests.at(-1)!.headers['Accept-Language']).toBe('de');
});
