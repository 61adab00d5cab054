import { expect, jest, test } from '@jest/globals';
import { getLocales, type Locale } from 'expo-localization';
import { getDefaultUnits } from '../defaultUnits';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['metric', 'kg'],
  ['us', 'lb'],
  ['uk', 'lb'],
  [null, 'kg'],
])('the measurement system %s defaults to %s', (measurementSystem, expectedUnits) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem } as Locale]);

  expect(getDefaultUnits()).toBe(expectedUnits);
});
