import type { Clock } from '@wayfellow/core/clock';
import {
  accountRoutes,
  TOKEN_LIFETIME_MS,
  tokenPairSchema,
} from '@wayfellow/core/contracts/accounts';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createListeners } from '@/lib/listeners';
import type { StoredValue } from '@/lib/storedValue';
import type { Unsubscribe } from '@/services/clientServices';
import { createApi, type Api } from './api';
import { isUnauthorized } from './requestError';

/** `receivedAt` is on the phone's clock. Tokens that an earlier release stored have none. */
export const storedTokensSchema = tokenPairSchema.extend({ receivedAt: z.number().optional() });

export type StoredTokens = z.infer<typeof storedTokensSchema>;

/** One sign-in: an API that sends its token, and refreshes it once it has expired or gets a 401. */
export interface Session {
  api: Api;
  tokens: StoreApi<StoredTokens>;
  isTokenExpired(): boolean;
  /** Callers that hold the same `expiredToken` share one refresh. */
  refreshTokens(expiredToken: string): Promise<void>;
  /** Calls `listener` with the error of every failed request. */
  subscribeToErrors(listener: (error: unknown) => void): Unsubscribe;
  end(): void;
}

interface SessionOptions {
  publicApi: Api;
  clock: Clock;
  initialTokens: StoredTokens;
  storedTokens: StoredValue<StoredTokens>;
  onRefreshRejected(): Promise<void>;
}

export function createSession(options: SessionOptions): Session {
  const { publicApi, clock, storedTokens } = options;
  const tokens = createStore(() => options.initialTokens);
  let pendingRefresh: Promise<void> | undefined;
  const errorListeners = createListeners<unknown>();
  let hasEnded = false;

  async function rotateTokens(): Promise<void> {
    try {
      const body = { refreshToken: tokens.getState().refreshToken };
      const tokenPair = await publicApi.call(accountRoutes.refreshSession, { body });
      const rotatedTokens = { ...tokenPair, receivedAt: clock.now() };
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

  function isTokenExpired(): boolean {
    return clock.now() >= (tokens.getState().receivedAt ?? Infinity) + TOKEN_LIFETIME_MS;
  }

  function sendWithToken(config: AxiosRequestConfig): ReturnType<Api['sendRequest']> {
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.getState().token}` };
    return publicApi.sendRequest({ ...config, headers });
  }

  const api = createApi(async (config) => {
    if (isTokenExpired()) {
      await refreshTokens(tokens.getState().token).catch((error: unknown) => {
        void errorListeners.emit(error);
        throw error;
      });
    }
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
    isTokenExpired,
    refreshTokens,
    subscribeToErrors: errorListeners.add,
    end() {
      hasEnded = true;
    },
  };
}
