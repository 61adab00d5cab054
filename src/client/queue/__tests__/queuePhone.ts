import { randomUUID } from 'node:crypto';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import type { TestServer } from '../../../../test/support/testServer';
import { createClient } from '../../createClient';
import type { ClientServices } from '../../services';

type Interceptor = (
  config: InternalAxiosRequestConfig,
  sendToServer: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** The real client on in-memory storage, with a network that the test controls. */
export function createQueuePhone(server: TestServer) {
  const storage = createMemoryStorage();
  const isOnline = createStore(() => true);
  const services = {
    apiUrl: server.url,
    clock: server.clock,
    createId: randomUUID,
    storage,
    secrets: storage,
    network: { isOnline: isOnline.getState, subscribe: isOnline.subscribe },
    httpAdapter(config: InternalAxiosRequestConfig) {
      const sendToServer = () => axios.getAdapter('http')(config);
      phone.requests.push(config);
      const interceptor = config.url === '/evidence' && phone.submissionInterceptors.shift();
      return interceptor ? interceptor(config, sendToServer) : sendToServer();
    },
  } as unknown as ClientServices;

  const phone = {
    services,
    requests: [] as InternalAxiosRequestConfig[],
    /** Each handles one `POST /evidence`, in order. */
    submissionInterceptors: [] as Interceptor[],
    client: createClient(services),
    get account() {
      return phone.client.store.getState().account!;
    },
    setOnline: (value: boolean) => isOnline.setState(value),
    async signIn(email: string) {
      await phone.client.requestCode(email);
      await phone.client.signIn(email, server.mailbox.getLatestCode(email));
    },
    async restart() {
      phone.account.stop();
      phone.client = createClient(services);
      await phone.client.restore();
    },
  };
  onTestFinished(() => phone.account?.stop());
  return phone;
}
