import {
  accountRoutes,
  tokenPairSchema,
  userSchema,
  type TokenPair,
  type User,
} from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPublicApi } from '@/api/api';
import { createSession } from '@/api/session';
import { createPersistedStore } from '@/lib/persistedStore';
import { createStoredValue } from '@/lib/storedValue';
import type { ClientServices } from '@/services/clientServices';
import type { Account } from './account';
import { openAccount, type SessionOrigin } from './openAccount';

export type ClientState =
  | { status: 'loading' | 'signedOut'; user: null; account: null }
  | { status: 'signedIn'; user: User; account: Account };

export type Appearance = 'system' | 'light' | 'dark' | 'frosted';

export interface Client {
  store: StoreApi<ClientState>;
  /** Belongs to the phone, so it outlasts a sign-out. */
  appearance: StoreApi<{ appearance: Appearance }>;
  /** Restores the stored sign-in without using the network. Safe to call more than once. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Revokes the session and erases the account's data from the phone, unsent writes included. */
  signOut(options?: { everywhere: boolean }): Promise<void>;
  deleteAccount(options: { eraseMessages: boolean }): Promise<void>;
}

const SIGNED_OUT: ClientState = { status: 'signedOut', user: null, account: null };

export function createClient(services: ClientServices): Client {
  const publicApi = createPublicApi(services);
  const storedTokens = createStoredValue(services.secrets, 'session.tokens', {
    schema: tokenPairSchema,
  });
  const storedUser = createStoredValue(services.storage, 'session.user', { schema: userSchema });
  const appearance = createPersistedStore<{ appearance: Appearance }>(
    createStoredValue(services.storage, 'appearance'),
    { appearance: 'system' },
  );
  const store = createStore<ClientState>(() => ({ status: 'loading', user: null, account: null }));
  let pendingRestore: Promise<void> | undefined;

  async function closeAccount(account: Account): Promise<void> {
    account.stop();
    store.setState(SIGNED_OUT);
    await Promise.all([storedTokens.remove(), storedUser.remove(), account.notifier.close()]);
  }

  async function activateAccount(
    user: User,
    initialTokens: TokenPair,
    origin: SessionOrigin,
  ): Promise<void> {
    const session = createSession({
      publicApi,
      initialTokens,
      storedTokens,
      // The account may have been deleted. Unsent data stays, for the same account's next sign-in.
      async onRefreshRejected() {
        // The queue starts sending before openAccount has resolved.
        const rejectedAccount = await pendingAccount;
        await Promise.all([closeAccount(rejectedAccount), rejectedAccount.eraseCache()]);
      },
    });
    const pendingAccount = openAccount(services, session, user, origin);
    const account = await pendingAccount;
    store.setState({ status: 'signedIn', user, account });
    account.profile.store.subscribe((changedUser) => {
      if (store.getState().account !== account) return;
      store.setState({ status: 'signedIn', user: changedUser, account });
      void storedUser.write(changedUser);
    });
  }

  async function restoreAccount(): Promise<void> {
    const [user, tokens] = await Promise.all([
      storedUser.read(),
      storedTokens.read(),
      appearance.persist.rehydrate(),
    ]);
    if (user && tokens) await activateAccount(user, tokens, 'restored');
    else store.setState(SIGNED_OUT);
  }

  return {
    store,
    appearance,
    restore() {
      // A locked keychain fails a background launch; the next call must try again.
      pendingRestore ??= restoreAccount().catch((error: unknown) => {
        pendingRestore = undefined;
        throw error;
      });
      return pendingRestore;
    },
    async requestCode(email) {
      await publicApi.call(accountRoutes.requestCode, { body: { email } });
    },
    async signIn(email, code) {
      const { user, ...tokens } = await publicApi.call(accountRoutes.createSession, {
        body: { email, code },
      });
      await storedTokens.write(tokens);
      await activateAccount(user, tokens, 'signIn');
      // Last, so that a session is never restored without the settings that opening it stores.
      await storedUser.write(store.getState().user ?? user);
    },
    async signOut(options) {
      const { account } = store.getState();
      if (!account) return;
      const query = { everywhere: String(options?.everywhere ?? false) };
      const revocation = account.api.call(accountRoutes.deleteSession, { query });
      // Signing out of this phone alone must also work offline.
      if (options?.everywhere) await revocation;
      else revocation.catch(() => undefined);
      await Promise.all([closeAccount(account), account.erase({ keepsSettings: true })]);
    },
    async deleteAccount({ eraseMessages }) {
      const { account } = store.getState();
      if (!account) return;
      await account.api.call(dataRightsRoutes.deleteMe, {
        query: { eraseMessages: String(eraseMessages) },
      });
      await Promise.all([closeAccount(account), account.erase({ keepsSettings: false })]);
    },
  };
}
