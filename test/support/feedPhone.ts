import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createClient } from '../../src/client/createClient';
import type { ClientServices } from '../../src/client/services';
import { createMemoryStorage } from './memoryStorage';
import type { ReachableServer } from './testUsers';

/** The fake, or a real server with `openNodeSocket`. */
export type Backend = ReachableServer & Pick<ClientServices, 'openSocket' | 'httpAdapter'>;

type Interceptor = (
  config: InternalAxiosRequestConfig,
  send: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

export function failRequest(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

/** A phone on which an adult has signed up. Its app is closed until `launchApp`. */
export async function createTestPhone(backend: Backend, displayName: string) {
  const connectivity = createStore(() => ({ isOnline: true }));
  const sendRequest = backend.httpAdapter ?? getAdapter('http');
  let interceptor: Interceptor | undefined;
  const services: ClientServices = {
    apiUrl: backend.url,
    clock: backend.clock,
    getTimeZone: () => 'UTC',
    createId: randomUUID,
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    network: {
      isOnline: () => connectivity.getState().isOnline,
      subscribe: (listener) => connectivity.subscribe(({ isOnline }) => listener(isOnline)),
    },
    openSocket: backend.openSocket,
    httpAdapter(config) {
      if (!services.network.isOnline()) return failRequest();
      return interceptor ? interceptor(config, sendRequest) : sendRequest(config);
    },
    health: {
      getAccess: async () => 'granted',
      requestAccess: async () => 'granted',
      readRecords: async () => [],
      async openSettings() {},
    },
    photoFiles: { getUri: String, readBytes: async () => new ArrayBuffer(0), async remove() {} },
  };

  const setupClient = createClient(services);
  const email = `${displayName.toLowerCase()}@example.com`;
  await setupClient.requestCode(email);
  await setupClient.signIn(email, backend.mailbox.getLatestCode(email));
  const setupAccount = setupClient.store.getState().account!;
  const { call } = setupAccount.api;
  await call(accountRoutes.submitBirthDate, { body: { birthDate: '1990-05-17', timeZone: 'UTC' } });
  await call(accountRoutes.acceptDisclaimer, { body: { accepted: true } });
  await setupAccount.profile.update({ displayName, healthAccess: 'granted' });
  // Only its session stays in use, for `call`.
  setupAccount.queue.stop();

  return {
    id: setupAccount.userId,
    server: backend,
    services,
    /** Calls the API as this member, without the app. */
    call,
    setOnline: (isOnline: boolean) => connectivity.setState({ isOnline }),
    setInterceptor(newInterceptor: Interceptor | undefined) {
      interceptor = newInterceptor;
    },
    /** Starts the app's client from the phone's storage. The caller stops the returned account. */
    async launchApp() {
      const client = createClient(services);
      await client.restore();
      return client.store.getState().account!;
    },
  };
}
