import { accountRoutes, type User } from '@wayfellow/core/contracts/accounts';
import type { RouteInput } from '@wayfellow/core/contracts/route';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from './api';

type ProfileChanges = RouteInput<typeof accountRoutes.updateMe>['body'];

export interface Profile {
  /** Call `setState` with the user record from any reply that carries one. */
  store: StoreApi<User>;
  reload(): Promise<void>;
  update(changes: ProfileChanges): Promise<void>;
}

export function createProfile(api: Api, initialUser: User): Profile {
  const store = createStore(() => initialUser);
  return {
    store,
    async reload() {
      store.setState(await api.call(accountRoutes.getMe));
    },
    async update(changes) {
      store.setState(await api.call(accountRoutes.updateMe, { body: changes }));
    },
  };
}
