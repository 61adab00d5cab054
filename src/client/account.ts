import { createAccountStorage } from './accountStorage';
import type { Api } from './api';
import { createHealthSync, type HealthSync } from './healthSync';
import type { Profile } from './profile';
import { createWriteQueue, type WriteQueue } from './queue/writeQueue';
import type { ClientServices, KeyValueStorage } from './services';
import type { Session } from './session';
import { createSocketClient, type SocketClient } from './socket/socketClient';
import { createVerdictTracker, type VerdictTracker } from './verdictTracker';

/** Everything that belongs to one signed-in account. Another account shares none of it. */
export interface Account {
  userId: string;
  api: Api;
  session: Session;
  profile: Profile;
  storage: KeyValueStorage;
  queue: WriteQueue;
  socket: SocketClient;
  verdicts: VerdictTracker;
  healthSync: HealthSync;
  /** Ends timers and connections; stored data stays. */
  stop(): void;
  /** Deletes the account's stored data, except what the server has not received. */
  eraseCache(): Promise<void>;
  /** Deletes the account's cache, queue and files from the phone. */
  erase(): Promise<void>;
}

export async function openAccount(
  services: ClientServices,
  session: Session,
  profile: Profile,
): Promise<Account> {
  const { api } = session;
  const userId = profile.store.getState().id;
  const { storage, eraseCache, eraseAll } = createAccountStorage(services.storage, userId);

  const socket = createSocketClient(services, session);
  const verdicts = createVerdictTracker(api, socket);
  const queue = await createWriteQueue({ services, api, storage, verdicts });
  const healthSync = await createHealthSync({ services, api, storage, verdicts, profile });

  return {
    userId,
    api,
    session,
    profile,
    storage,
    queue,
    socket,
    verdicts,
    healthSync,
    stop() {
      session.end();
      queue.stop();
      socket.disconnect();
      verdicts.stop();
    },
    eraseCache,
    async erase() {
      await queue.discardAll();
      await eraseAll();
    },
  };
}
