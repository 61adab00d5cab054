import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { HOUR_MS, SECOND_MS } from '@wayfellow/core/dates';
import { advanceTimers, renderApp, runAndSettle } from '../../test/support/renderApp';
import { respondWithError } from '../../test/support/testPhone';
import { EXPECTED_TEXTS, setUpScreen } from './screenTable';

const FAULT_PATTERN = /You're offline|didn't load|didn't open/;

describe.each([
  ['on the same day', 1],
  ['after midnight', 10],
])('offline %s', (_name, hours) => {
  test.each(Object.entries(EXPECTED_TEXTS))(
    '%s opens, and refreshes itself when the server is back',
    async (routePath, expectedText) => {
      const { server, phone, group, getPath } = await setUpScreen(routePath);
      await renderApp(phone, '/');
      await advanceTimers(10 * SECOND_MS);
      await runAndSettle(() => phone.setOnline(false));
      server.clock.setTime(server.clock.now() + hours * HOUR_MS);

      await renderApp(phone, getPath());

      expect(screen.queryByText(FAULT_PATTERN)).toBeNull();
      expect(screen.getAllByText(expectedText)).not.toHaveLength(0);

      phone.setInterceptor(respondWithError(502));
      await runAndSettle(() => phone.setOnline(true));
      server.state.groups.get(group.id)!.name = 'Renamed';
      phone.setInterceptor(undefined);
      await advanceTimers(15 * SECOND_MS);

      expect(screen.queryByText(FAULT_PATTERN)).toBeNull();
      expect(screen.queryAllByText(new RegExp(`Last updated|didn't sync|${group.name}`))).toEqual(
        [],
      );
    },
  );
});
