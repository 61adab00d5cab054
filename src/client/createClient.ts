import { accountRoutes, type TokenPair, type User } from '@wayfellow/core/contracts/accounts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openAccount, type Account } from './account';
import { createPublicApi } from './api';
import { createProfile } from './profile';
import type { ClientServices } from './services';
import { createSession } from './session';
import { createStoredValue } from './storedValue';

export type ClientState =
  | { status: 'loading' | 'signedOut'; user: null; account: null }
  | { status: 'signedIn'; user: User; account: Account };

export interface Client {
  store: StoreApi<ClientState>;
  /** Restores the stored sign-in without using the network. Safe to call more than once. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Revokes the session and erases the account's data from the phone, unsent writes included. */
  signOut(options?: { everywhere: boolean }): Promise<void>;
}

const SIGNED_OUT: ClientState = { status: 'signedOut', user: null, account: null };

export function createClient(services: ClientServices): Client {
  const publicApi = createPublicApi(services);
  const storedTokens = createStoredValue<TokenPair>(services.secrets, 'session.tokens');
  const storedUser = createStoredValue<User>(services.storage, 'session.user');
  const store = createStore<ClientState>(() => ({ status: 'loading', user: null, account: null }));
  let pendingRestore: Promise<void> | undefined;

  async function closeAccount(account: Account): Promise<void> {
    account.stop();
    store.setState(SIGNED_OUT);
    await Promise.all([storedTokens.remove(), storedUser.remove()]);
  }

  async function activateAccount(user: User, initialTokens: TokenPair): Promise<void> {
    const session = createSession({
      publicApi,
      initialTokens,
      storedTokens,
      // The account may have been deleted. Unsent data stays, for the same account's next sign-in.
      async onRefreshRefused() {
        // The queue starts sending before openAccount has resolved.
        const refusedAccount = await pendingAccount;
        await Promise.all([closeAccount(refusedAccount), refusedAccount.eraseCache()]);
      },
    });
    const pendingAccount = openAccount(services, session, createProfile(session.api, user));
    const account = await pendingAccount;
    store.setState({ status: 'signedIn', user, account });
    account.profile.store.subscribe((changedUser) => {
      if (store.getState().account !== account) return;
      store.setState({ status: 'signedIn', user: changedUser, account });
      void storedUser.write(changedUser);
    });
  }

  async function restoreAccount(): Promise<void> {
    const [user, tokens] = await Promise.all([storedUser.read(), storedTokens.read()]);
    if (user && tokens) await activateAccount(user, tokens);
    else store.setState(SIGNED_OUT);
  }

  return {
    store,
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
      await storedUser.write(user);
      await activateAccount(user, tokens);
    },
    async signOut(options) {
      const { account } = store.getState();
      if (!account) return;
      const query = { everywhere: String(options?.everywhere ?? false) };
      const revocation = account.api.call(accountRoutes.deleteSession, { query });
      // Signing out of this phone alone must also work offline.
      if (options?.everywhere) await revocation;
      else revocation.catch(() => undefined);
      await Promise.all([closeAccount(account), account.erase()]);
    },
  };
}
