import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createClient, type Client } from '@/client/createClient';
import type { ClientServices } from '@/services/clientServices';
import { createFakePush } from './fakePush';
import { createFakeSensors } from './fakeSensors';
import { createMemoryStorage } from './memoryStorage';
import { createTestLocalization } from './testLocalization';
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

/** The request reaches the server, and its response is lost. */
export const dropResponse: Interceptor = (config, send) => send(config).then(failRequest);

/** A phone on which an adult has signed up. Its app is closed until `launchApp`. */
export async function createTestPhone(backend: Backend, displayName: string, timeZone = 'UTC') {
  const connectivity = createStore(() => ({ isOnline: true }));
  const isForeground = createStore(() => false);
  const sensors = createFakeSensors();
  const push = createFakePush();
  const sendRequest = backend.httpAdapter ?? getAdapter('http');
  const requests: InternalAxiosRequestConfig[] = [];
  const oneTimeInterceptorsByUrl: Record<string, Interceptor[]> = {};
  let healthRecords: HealthRecord[] = [];
  let defaultInterceptor: Interceptor | undefined;
  const services: ClientServices = {
    apiUrl: backend.url,
    clock: backend.clock,
    getTimeZone: () => timeZone,
    localization: createTestLocalization(),
    createId: randomUUID,
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    network: {
      isOnline: () => connectivity.getState().isOnline,
      subscribe: (listener) => connectivity.subscribe(({ isOnline }) => listener(isOnline)),
    },
    foreground: { isActive: isForeground.getState, subscribe: isForeground.subscribe },
    push,
    liveSensors: sensors.liveSensors,
    openSocket: backend.openSocket,
    httpAdapter(config) {
      if (!services.network.isOnline()) return failRequest();
      requests.push(config);
      const interceptor = oneTimeInterceptorsByUrl[config.url!]?.shift() ?? defaultInterceptor;
      return interceptor ? interceptor(config, sendRequest) : sendRequest(config);
    },
    health: {
      getAccess: async () => 'granted',
      requestAccess: async () => 'granted',
      readRecords: async () => ({
        records: healthRecords,
        isComplete: true,
        missingPermissions: [],
      }),
      async openSettings() {},
    },
    photoFiles: { getUri: String, readBytes: async () => new ArrayBuffer(0), async remove() {} },
  };

  async function signIn(client: Client, email = `${displayName.toLowerCase()}@example.com`) {
    await client.requestCode(email);
    await client.signIn(email, backend.mailbox.getLatestCode(email));
  }

  /** Starts a client from the phone's storage. The caller stops its account. */
  async function launchClient() {
    const client = createClient(services);
    await client.restore();
    return client;
  }

  const setupClient = await launchClient();
  await signIn(setupClient);
  const setupAccount = setupClient.store.getState().account!;
  const { call } = setupAccount.api;
  await call(accountRoutes.submitBirthDate, { body: { birthDate: '1990-05-17', timeZone } });
  await call(accountRoutes.acceptDisclaimer, { body: { accepted: true } });
  await setupAccount.profile.update({ displayName, healthAccess: 'granted' });
  await setupAccount.healthSync.requestAccess();
  // Only its `call` stays in use.
  setupAccount.stop();

  return {
    id: setupAccount.userId,
    server: backend,
    services,
    /** Calls the API as this member, without the app. */
    call,
    sensors,
    push,
    setHealthRecords(records: HealthRecord[]) {
      healthRecords = records;
    },
    setForeground: (isActive: boolean) => isForeground.setState(isActive),
    setOnline: (isOnline: boolean) => connectivity.setState({ isOnline }),
    /** Every request sent while online. */
    requests,
    setInterceptor(interceptor: Interceptor | undefined) {
      defaultInterceptor = interceptor;
    },
    /** Each of `interceptors` handles one request to `url`, in order. */
    interceptOnce(url: string, ...interceptors: Interceptor[]) {
      (oneTimeInterceptorsByUrl[url] ??= []).push(...interceptors);
    },
    countRequests: (url: string) => requests.filter((request) => request.url === url).length,
    signIn,
    launchClient,
    launchApp: async () => (await launchClient()).store.getState().account!,
  };
}

/** Answers as a proxy does without its server, or with `code` as our server does. */
export function respondWithError(status: number, code?: string): Interceptor {
  return async (config) => {
    const data = code ? { error: { code, message: code } } : 'Bad gateway';
    throw new AxiosError('Request failed', undefined, config, null, {
      status,
      data,
      config,
      headers: {},
      statusText: '',
    });
  };
}
