import type { TokenPair, User } from '@wayfellow/core/contracts/accounts';
import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import { createRef } from 'react';
import { createStoredValue } from '@/lib/storedValue';
import { healthAccessState, healthRecordsState } from '../phone/devHealthSource';
import { defineTabState, eraseDeviceStorage, tabStorage } from '../phone/deviceState';
import { useDeviceState } from './useDeviceState';

// The keys under which the app's client stores its sign-in.
const TOKENS_KEY = 'session.tokens';
const USER_KEY = 'session.user';

const storedTokens = createStoredValue<TokenPair>(tabStorage, TOKENS_KEY);
const storedUserState = defineTabState<{ value: User } | null>(USER_KEY, null);

export const phoneFrameRef = createRef<HTMLIFrameElement>();

export function useSignedInUser(): User | undefined {
  return useDeviceState(storedUserState)?.value;
}

export async function readSessionToken(): Promise<string> {
  return (await storedTokens.read())?.token ?? '';
}

/** The app reads the clock and syncs on each return to the foreground. */
export function bringAppToForeground(): void {
  const event = new Event('visibilitychange', { bubbles: true });
  phoneFrameRef.current?.contentDocument?.dispatchEvent(event);
}

function loadFrame(url: string): Promise<unknown> {
  return new Promise((resolve) => {
    const frame = phoneFrameRef.current;
    if (!frame) return resolve(undefined);
    frame.addEventListener('load', resolve, { once: true });
    frame.contentWindow?.location.replace(url);
  });
}

export function restartApp(): void {
  void loadFrame('/');
}

/** Erases the phone and starts the app: freshly installed, or signed in with `session`. */
export async function replacePhone(
  session?: TokenPair & { user: User },
  healthRecords: HealthRecord[] = [],
): Promise<void> {
  // The running app would write its cache back into the erased storage.
  await loadFrame('about:blank');
  eraseDeviceStorage();
  if (session) {
    const { user, ...tokens } = session;
    await storedTokens.write(tokens);
    await createStoredValue(tabStorage, USER_KEY).write(user);
    healthAccessState.set('granted');
    healthRecordsState.set(healthRecords);
  }
  restartApp();
}
