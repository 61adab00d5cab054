import { expect, jest, test } from '@jest/globals';
import { getLocales, type Locale } from 'expo-localization';
import { getDefaultUnits } from '../defaultUnits';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['metric', 'kg', 'km'],
  ['us', 'lb', 'mi'],
  ['uk', 'st', 'mi'],
  [null, 'kg', 'km'],
])('the measurement system %s defaults to %s and %s', (measurementSystem, units, distanceUnits) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem } as Locale]);

  expect(getDefaultUnits()).toEqual({ units, distanceUnits });
});
