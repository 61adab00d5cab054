import { afterEach, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { createClient, type Client } from '@/client/createClient';
import { ChallengesScreen } from '@/features/challenges/ChallengesScreen';
import { GroupScreen } from '@/features/groups/GroupScreen';
import { GroupsScreen } from '@/features/groups/GroupsScreen';
import { AppProviders } from '@/features/shell/AppProviders';
import { MainLayout } from '@/features/shell/MainLayout';
import type { PushService } from '@/services/pushService';
import type { Services } from '@/services/services';
import { createFakeServer } from '../fake/fakeServer';
import { createFakePush } from './fakePush';
import { createTestPhone, type TestPhone } from './testPhone';
import { createGroup } from './testGroups';

// Jest has no layout engine: FlashList gets a phone-sized viewport and the shortest possible rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 48 }),
}));

const refusedPushService: PushService = {
  ...createFakePush(),
  register: async () => false,
  isAllowed: async () => false,
  onReceive: () => () => undefined,
  async openSettings() {},
};

let runningClient: Client | undefined;

function stopClient() {
  runningClient?.store.getState().account?.stop();
}

afterEach(stopClient);

/** A group on the fake server that Ana owns and Ben has joined. */
export async function createFakeGroup() {
  const server = createFakeServer();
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
  stopClient();
  // These screens start no live session, so they call no sensor.
  const services = { ...phone.services, push: refusedPushService, liveSensors: {} } as Services;
  const runtime = { services, client: createClient(services) };
  runningClient = runtime.client;
  const routes = {
    _layout: MainLayout,
    index: GroupsScreen,
    challenges: ChallengesScreen,
    'group/[groupId]/index': GroupScreen,
  };
  const app = renderRouter(routes, {
    initialUrl: path,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders runtime={runtime}>{children}</AppProviders>
    ),
  });
  await runAndSettle();
  return app;
}
