import type { User } from '@wayfellow/core/contracts/accounts';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/client/account';
import type { Client, ClientState } from '@/client/createClient';
import type { Services } from '@/services/services';

export interface AppRuntime {
  services: Services;
  client: Client;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('RuntimeContext is missing; render inside <AppProviders>');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useClient(): Client {
  return useRuntime().client;
}

/** For screens that can also render while signed out. */
export function useClientState(): ClientState {
  return useStore(useClient().store);
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('AccountContext is missing; render inside <AccountProvider>');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().profile.store);
}
