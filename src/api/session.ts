import { accountRoutes, type TokenPair } from '@wayfellow/core/contracts/accounts';
import type { AxiosRequestConfig } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createListeners } from '@/lib/listeners';
import type { StoredValue } from '@/lib/storedValue';
import type { Unsubscribe } from '@/services/clientServices';
import { createApi, type Api } from './api';
import { isUnauthorized } from './requestError';

/** One sign-in: an API that sends its token and refreshes it on a 401. */
export interface Session {
  api: Api;
  tokens: StoreApi<TokenPair>;
  /** Callers that hold the same `expiredToken` share one refresh. */
  refreshTokens(expiredToken: string): Promise<void>;
  /** Calls `listener` with the error of every failed request. */
  subscribeToErrors(listener: (error: unknown) => void): Unsubscribe;
  end(): void;
}

interface SessionOptions {
  publicApi: Api;
  initialTokens: TokenPair;
  storedTokens: StoredValue<TokenPair>;
  onRefreshRejected(): Promise<void>;
}

export function createSession(options: SessionOptions): Session {
  const { publicApi, storedTokens } = options;
  const tokens = createStore(() => options.initialTokens);
  let pendingRefresh: Promise<void> | undefined;
  const errorListeners = createListeners<unknown>();
  let hasEnded = false;

  async function rotateTokens(): Promise<void> {
    try {
      const body = { refreshToken: tokens.getState().refreshToken };
      const rotatedTokens = await publicApi.call(accountRoutes.refreshSession, { body });
      // An ended session stores nothing, but its revocation request still needs a valid token.
      if (!hasEnded) await storedTokens.write(rotatedTokens);
      tokens.setState(rotatedTokens);
    } catch (error) {
      if (isUnauthorized(error) && !hasEnded) await options.onRefreshRejected();
      throw error;
    }
  }

  async function refreshTokens(expiredToken: string): Promise<void> {
    if (tokens.getState().token !== expiredToken) return;
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
  }

  function sendWithToken(config: AxiosRequestConfig): ReturnType<Api['sendRequest']> {
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.getState().token}` };
    return publicApi.sendRequest({ ...config, headers });
  }

  const api = createApi(async (config) => {
    const { token } = tokens.getState();
    try {
      return await sendWithToken(config);
    } catch (error) {
      void errorListeners.emit(error);
      if (!isUnauthorized(error)) throw error;
      await refreshTokens(token);
      return sendWithToken(config);
    }
  });

  return {
    api,
    tokens,
    refreshTokens,
    subscribeToErrors: errorListeners.add,
    end() {
      hasEnded = true;
    },
  };
}
