import { expect, test } from 'vitest';
import { parseBuildSettings } from '../../plugins/buildSettings';

test('empty settings take their defaults', () => {
  expect(parseBuildSettings({ WAYFELLOW_APP_ID: '', WAYFELLOW_BUILD_NUMBER: '' })).toEqual({
    WAYFELLOW_APP_ID: 'app.wayfellow',
    WAYFELLOW_BUILD_NUMBER: 1,
  });
});

test.each([
  ['WAYFELLOW_APP_ID', 'wayfellow'],
  ['WAYFELLOW_APP_ID', 'com.example.my-walks'],
  ['WAYFELLOW_APP_ID', 'com.example.my_walks'],
  ['WAYFELLOW_APP_ID', 'com.10000.steps'],
  ['WAYFELLOW_BUILD_NUMBER', '0'],
  ['WAYFELLOW_BUILD_NUMBER', '1.2'],
  ['WAYFELLOW_APPLE_TEAM_ID', 'Ana Example'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseBuildSettings({ [name]: value })).toThrow(name);
});
