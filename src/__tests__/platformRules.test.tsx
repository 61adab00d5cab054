import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { HealthAccessState } from '@/services/healthSource';
import { palettes } from '@/theme';
import { createFakeGroup, renderApp, runAndSettle, tapButton } from '../../test/support/renderApp';

async function openHealthStep(systemAccess: HealthAccessState = 'notRequested') {
  const { ana } = await createFakeGroup();
  ana.services.health.getAccess = async () => systemAccess;
  const { runtime } = await renderApp(ana, '/');
  const { settings } = runtime.client.store.getState().account!.healthSync;
  await runAndSettle(() => settings.setState({ consent: 'pending' }));
  return { phone: ana, settings };
}

async function openScreen(path: string) {
  await renderApp((await createFakeGroup()).ana, path);
}

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test("the screen before Apple Health's prompt has only a Continue button", async () => {
      await openHealthStep();

      expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
    });

    test('that screen names Apple Health, and says when steps sync', async () => {
      await openHealthStep();

      expect(screen.getByText(/from Apple Health/)).toBeOnTheScreen();
      expect(screen.getByText('Steps sync when you open the app')).toBeOnTheScreen();
    });

    test('a member can decline if another account has answered the prompt', async () => {
      const { settings } = await openHealthStep('granted');

      await tapButton('Not now');

      expect(settings.getState().consent).toBe('declined');
    });

    test('a prompt that fails can be skipped', async () => {
      const { phone } = await openHealthStep();
      jest.spyOn(phone.services.health, 'requestAccess').mockRejectedValue(new Error('Timed out'));

      await tapButton('Continue');

      expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
    });

    test('Profile names Apple Health', async () => {
      await openScreen('/profile');

      expect(screen.getByRole('button', { name: /^Apple Health/ })).toBeOnTheScreen();
    });

    test('the trackers screen says when steps sync', async () => {
      await openScreen('/step-sources');

      expect(screen.getByText('Steps sync when you open the app')).toBeOnTheScreen();
    });
  });
} else {
  describe('Android', () => {
    test("background reading is disclosed before Health Connect's prompt", async () => {
      await openHealthStep();

      expect(screen.getByText(/from Health Connect/)).toBeOnTheScreen();
      expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
    });

    test('that disclosure can be declined', async () => {
      const { settings } = await openHealthStep();

      await tapButton('Not now');

      expect(settings.getState().consent).toBe('declined');
    });

    test('selected text has a translucent highlight and an opaque cursor', async () => {
      await openScreen('/join-group');

      expect(screen.getByLabelText('Invite code').props).toMatchObject({
        selectionColor: `${palettes.light.accent}4D`,
        cursorColor: palettes.light.accent,
      });
    });
  });
}
