import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createWeightServices } from '../../../../test/support/fakeWeightServices';
import { renderApp, runAndSettle } from '../../../../test/support/renderApp';
import { setUpScreen } from '../../../__tests__/screenTable';

async function openScreen(routePath: string, access: 'granted' | 'denied' = 'granted') {
  const { phone, getPath } = await setUpScreen(routePath);
  const services = Object.assign(phone.services, createWeightServices());
  const spies = {
    acquire: jest.spyOn(services.appSwitcherCover, 'acquire'),
    requestAccess: jest.spyOn(services.bodyMass, 'requestAccess').mockResolvedValue(access),
    readSamples: jest.spyOn(services.bodyMass, 'readSamples'),
  };
  await renderApp(phone, getPath());
  return spies;
}

test.each(['/my-weight', '/journey/[seasonId]', '/journeys'])(
  '%s is covered in the app switcher',
  async (routePath) => {
    const { acquire } = await openScreen(routePath);

    expect(acquire).toHaveBeenCalled();
  },
);

test('weight is neither requested nor read while the switch is off', async () => {
  const { requestAccess, readSamples } = await openScreen('/my-weight');

  expect(requestAccess).not.toHaveBeenCalled();
  expect(readSamples).not.toHaveBeenCalled();
});

test('a denied permission says where to allow it', async () => {
  await openScreen('/my-weight', 'denied');

  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Read weight from Apple Health'), 'valueChange', true),
  );

  expect(screen.getByText(/Allow it in Apple Health/)).toBeTruthy();
});
