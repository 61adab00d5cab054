import { accountRoutes, type User } from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { MINUTE_MS } from '@wayfellow/core/dates';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPublicApi } from '@/api/api';
import { isTransient, isUnauthorized } from '@/api/requestError';
import { createSession, storedTokensSchema, type StoredTokens } from '@/api/session';
import { createPersistedStore } from '@/lib/persistedStore';
import { createStoredValue } from '@/lib/storedValue';
import { setLocalZone } from '@/lib/timeZone';
import '@/locales/setUpTranslations';
import type { ClientServices } from '@/services/clientServices';
import type { Account } from './account';
import { createLanguageSetting, type LanguageSetting } from './languageSetting';
import { openAccount, type SessionOrigin } from './openAccount';
import { getPendingInvite } from './pendingInvite';
import { storedUserSchema } from './storedUserSchema';

/** Why a session ended without the member asking for it on this phone. */
type SignOutReason = 'revoked' | 'unreadable';

interface SignedOutState {
  status: 'loading' | 'signedOut';
  user: null;
  account: null;
  signOutReason?: SignOutReason;
  /** The address whose code was awaited when the app last closed. */
  pendingEmail?: string;
}

export type ClientState = SignedOutState | { status: 'signedIn'; user: User; account: Account };

export type Appearance = 'system' | 'light' | 'dark' | 'frosted';

export interface Client {
  store: StoreApi<ClientState>;
  /** Belongs to the phone, so it outlasts a sign-out. */
  appearance: StoreApi<{ appearance: Appearance }>;
  /** Also belongs to the phone. */
  languageSetting: LanguageSetting;
  /** Reads the phone's zone, and opens the stored account once, without using the network. */
  load(): Promise<void>;
  /** Loads the stored account and starts it. For a caller that has no screen to draw first. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Revokes the session and erases the account's data from the phone, unsent writes included. */
  signOut(options?: { everywhere: boolean }): Promise<void>;
  deleteAccount(options: { eraseMessages: boolean }): Promise<void>;
}

const CODE_REQUEST_LIFETIME_MS = 30 * MINUTE_MS;

const SIGNED_OUT: SignedOutState = { status: 'signedOut', user: null, account: null };

export function createClient(services: ClientServices): Client {
  const publicApi = createPublicApi(services);
  const storedTokens = createStoredValue(services.secrets, 'session.tokens', {
    schema: storedTokensSchema,
  });
  const storedUser = createStoredValue(services.storage, 'session.user', {
    schema: storedUserSchema,
  });
  const storedReason = createStoredValue<SignOutReason>(services.storage, 'session.signOutReason');
  const storedCodeRequest = createStoredValue<{
    email: string;
    requestedAt: number;
    submissionId: string;
  }>(services.storage, 'session.codeRequest');
  const appearance = createPersistedStore<{ appearance: Appearance }>(
    createStoredValue(services.storage, 'appearance'),
    { appearance: 'system' },
  );
  const languageSetting = createLanguageSetting(services);
  const store = createStore<ClientState>(() => ({ status: 'loading', user: null, account: null }));
  /** The account whose request to end its session may have succeeded without a response. */
  let endingAccount: Account | undefined;
  let pendingLoad: Promise<void> | undefined;

  function refreshLocalZone(): void {
    setLocalZone(services.getTimeZone());
  }

  // Subscribed first, so that the account's own listeners see the new zone.
  services.foreground.subscribe(refreshLocalZone);

  async function closeAccount(account: Account, signOutReason?: SignOutReason): Promise<void> {
    account.stop();
    // Removed first, so that Welcome does not find it.
    await getPendingInvite(services.storage).remove();
    store.setState({ ...SIGNED_OUT, signOutReason }, true);
    await Promise.all([
      storedTokens.remove(),
      storedUser.remove(),
      signOutReason ? storedReason.write(signOutReason) : storedReason.remove(),
      account.notifier.close(),
    ]);
  }

  /** For a request that ends the session. After a lost response, the repeat's 401 confirms it. */
  async function confirmSessionEnd(account: Account, request: Promise<unknown>): Promise<void> {
    try {
      await request;
    } catch (error) {
      if (isUnauthorized(error) && endingAccount === account) return;
      if (isTransient(error)) endingAccount = account;
      throw error;
    }
  }

  async function activateAccount(
    user: User,
    initialTokens: StoredTokens,
    origin: SessionOrigin,
  ): Promise<void> {
    const session = createSession({
      publicApi,
      clock: services.clock,
      initialTokens,
      storedTokens,
      // The account may have been deleted. Unsent data stays, for the same account's next sign-in.
      async onRefreshRejected() {
        const reason = endingAccount === account ? undefined : 'revoked';
        await Promise.all([closeAccount(account, reason), account.eraseCache()]);
      },
    });
    const account = await openAccount(services, session, user, origin);
    if (origin === 'signIn') account.start();
    store.setState({ status: 'signedIn', user, account });
    account.profile.store.subscribe((changedUser) => {
      if (store.getState().account !== account) return;
      store.setState({ status: 'signedIn', user: changedUser, account });
      void storedUser.write(changedUser);
    });
  }

  async function loadAccount(): Promise<void> {
    // First, so that a failure below is reported in the member's language.
    await languageSetting.restore();
    const wasSignedIn = (await services.storage.getItem(storedUser.key)) !== null;
    const [user, tokens, reason, codeRequest] = await Promise.all([
      storedUser.read(),
      storedTokens.read(),
      storedReason.read(),
      storedCodeRequest.read(),
      appearance.persist.rehydrate(),
    ]);
    if (user && tokens) return activateAccount(user, tokens, 'restored');
    const isAwaitingCode =
      services.clock.now() - (codeRequest?.requestedAt ?? 0) < CODE_REQUEST_LIFETIME_MS;
    store.setState({
      ...SIGNED_OUT,
      signOutReason: wasSignedIn ? 'unreadable' : reason,
      pendingEmail: isAwaitingCode ? codeRequest?.email : undefined,
    });
  }

  function load(): Promise<void> {
    refreshLocalZone();
    // A locked keychain fails a background launch; the next call must try again.
    pendingLoad ??= loadAccount().catch((error: unknown) => {
      pendingLoad = undefined;
      throw error;
    });
    return pendingLoad;
  }

  return {
    store,
    appearance,
    languageSetting,
    load,
    async restore() {
      await load();
      store.getState().account?.start();
    },
    async requestCode(email) {
      await publicApi.call(accountRoutes.requestCode, { body: { email } });
      await storedCodeRequest.write({
        email,
        requestedAt: services.clock.now(),
        submissionId: services.createId(),
      });
    },
    async signIn(email, code) {
      const { user, ...tokenPair } = await publicApi.call(accountRoutes.createSession, {
        body: { email, code, submissionId: (await storedCodeRequest.read())?.submissionId },
      });
      await Promise.all([storedCodeRequest.remove(), storedReason.remove()]);
      const tokens = { ...tokenPair, receivedAt: services.clock.now() };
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
      if (options?.everywhere) await confirmSessionEnd(account, revocation);
      else revocation.catch(() => undefined);
      await Promise.all([closeAccount(account), account.erase({ keepsSettings: true })]);
    },
    async deleteAccount({ eraseMessages }) {
      const { account } = store.getState();
      if (!account) return;
      const query = { eraseMessages: String(eraseMessages) };
      await confirmSessionEnd(account, account.api.call(dataRightsRoutes.deleteMe, { query }));
      await Promise.all([closeAccount(account), account.erase({ keepsSettings: false })]);
    },
  };
}
