import { afterEach, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { createClient, type Client } from '@/client/createClient';
import type { AppRuntime } from '@/hooks/appContext';
import { AppProviders } from '@/screens/layouts/AppProviders';
import type { Services } from '@/services/services';
import { createFakeServer } from '../fake/fakeServer';
import { createWeightServices } from './fakeWeightServices';
import { createGroup } from './testGroups';
import { createTestPhone, type TestPhone } from './testPhone';

let runningClient: Client | undefined;

function stopClient() {
  runningClient?.store.getState().account?.stop();
  runningClient = undefined;
}

afterEach(stopClient);

/** A group on the fake server that Ana owns and Ben has joined. */
export async function createFakeGroup(server = createFakeServer()) {
  const [ana, ben] = [await createTestPhone(server, 'Ana'), await createTestPhone(server, 'Ben')];
  return { server, ana, ben, group: await createGroup(ana, [ben]) };
}

/** Runs `action`, then the timers that debounce and throttle its effects. */
export function runAndSettle(action: () => unknown = () => undefined) {
  return act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(2000);
  });
}

/** Starts the app on `phone` at `path`; calling it again is a restart. Timers are fake afterwards. */
export async function renderApp(phone: TestPhone, path: string) {
  if (runningClient) screen.unmount();
  stopClient();
  phone.setForeground(true);
  const services = Object.assign(phone.services, {
    ...createWeightServices(),
    ...phone.services,
  }) as Services;
  const runtime = { services, client: createClient(services) };
  runningClient = runtime.client;
  return mountScreens(runtime, path);
}

/** Mounts React on a client that is already running, as a new Android activity does. */
export async function mountScreens(runtime: AppRuntime, path: string, overrides = {}) {
  const app = renderRouter(
    { appDir: 'app', overrides },
    {
      initialUrl: path,
      wrapper: ({ children }: { children: ReactNode }) => (
        <AppProviders runtime={runtime}>{children}</AppProviders>
      ),
    },
  );
  await runAndSettle();
  return { ...app, runtime };
}

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function tapButton(name: string | RegExp) {
  return runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}
