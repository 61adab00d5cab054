import type { StoreApi } from 'zustand/vanilla';
import type { Session } from '@/api/session';
import type { QueryContext } from '@/queries/queryContext';
import type { KeyValueStorage } from '@/services/clientServices';
import type { FeedSync } from './feed/feedSync';
import type { HealthSync } from './health/healthSync';
import type { SessionController } from './liveSession/sessionController';
import type { LocalStores } from './localStores';
import type { Notifier } from './notifications/notifier';
import type { Profile } from './profile';
import type { WriteQueue } from './queue/writeQueue';
import type { UnsentStorage } from './unsentStorage';

/** Everything that belongs to one signed-in account. It works the same with no screen mounted. */
export interface Account extends QueryContext, LocalStores {
  session: Session;
  /** False from a failed probe of the server until one succeeds. */
  isServerReachable: StoreApi<boolean>;
  profile: Profile;
  storage: KeyValueStorage;
  unsentStorage: UnsentStorage;
  queue: WriteQueue;
  feeds: FeedSync;
  healthSync: HealthSync;
  liveSession: SessionController;
  notifier: Notifier;
  /** Stores the query cache now, instead of after its usual delay. */
  saveQueryCache(): Promise<void>;
  /** Starts syncs, timers and connections. Does nothing after the first call, or after `stop`. */
  start(): void;
  /** Ends timers, sensors and connections; stored data stays. */
  stop(): void;
  /** Deletes the account's stored data, except what the server has not received. */
  eraseCache(): Promise<void>;
  /** Deletes the account's cache, queue and files from the phone. */
  erase(options: { keepsSettings: boolean }): Promise<void>;
}
