import { replaceEqualDeep } from '@tanstack/query-core';
import { accountRoutes, type User } from '@wayfellow/core/contracts/accounts';
import type { RouteInput } from '@wayfellow/core/contracts/route';
import type { IsoDate } from '@wayfellow/core/dates';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/api';
import { fetchHomePart } from '@/api/fetchHomePart';
import { isRejection } from '@/api/requestError';
import { createSerialRunner } from '@/lib/serialRunner';

type ProfileChanges = RouteInput<typeof accountRoutes.updateMe>['body'];

export interface Profile {
  store: StoreApi<User>;
  reload(): Promise<void>;
  update(changes: ProfileChanges): Promise<void>;
  /** Sends a request only if the value differs once earlier reloads have finished. */
  updateField<Field extends keyof ProfileChanges & keyof User>(
    field: Field,
    value: User[Field],
  ): Promise<void>;
  submitBirthDate(birthDate: IsoDate, timeZone: string): Promise<void>;
  acceptDisclaimer(): Promise<void>;
}

/** Whether the server lets `user` call the routes of the `user` access level. */
export function hasFullAccess(user: User): boolean {
  return user.status === 'active' && user.disclaimerAcceptedAt !== null;
}

export function createProfile(api: Api, initialUser: User): Profile {
  const store = createStore(() => initialUser);
  // Serial, so that a slow reload cannot overwrite the response to a later write.
  const runSerially = createSerialRunner();

  function storeResponse(sendRequest: () => Promise<User>): Promise<void> {
    return runSerially(async () => {
      const user = await sendRequest();
      // An equal record keeps its identity, because a new one renders every layout again.
      store.setState(replaceEqualDeep(store.getState(), user));
    });
  }

  function reload(): Promise<void> {
    return storeResponse(() => fetchHomePart(api, 'user'));
  }

  return {
    store,
    reload,
    update: (body) => storeResponse(() => api.call(accountRoutes.updateMe, { body })),
    updateField: (field, value) =>
      runSerially(async () => {
        if (store.getState()[field] === value) return;
        store.setState(await api.call(accountRoutes.updateMe, { body: { [field]: value } }));
      }),

    async submitBirthDate(birthDate, timeZone) {
      try {
        await storeResponse(() =>
          api.call(accountRoutes.submitBirthDate, { body: { birthDate, timeZone } }),
        );
      } catch (error) {
        // The account may now be blocked, or may have passed the gate on another phone.
        if (isRejection(error)) await reload();
        throw error;
      }
    },
    acceptDisclaimer: () =>
      storeResponse(() => api.call(accountRoutes.acceptDisclaimer, { body: { accepted: true } })),
  };
}
