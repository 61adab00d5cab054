import type { MessageKind } from '@wayfellow/core/contracts/feed';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '@/lib/persistedStore';
import { createStoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';
import type { UnsentStorage } from './unsentStorage';

interface GroupSelection {
  groupId: string | null;
}

export type SortKey = 'points' | 'goal' | 'steps';

/** The account's state that only this phone has. */
export interface LocalStores {
  /** The group that the Challenges and Season tabs show. */
  selectedGroup: StoreApi<GroupSelection>;
  /** The order that the member last chose for a leaderboard. */
  leaderboardSort: StoreApi<{ sortKey: SortKey }>;
  /** What the member has typed and not sent, by `GROUP_ID.KIND`. */
  drafts: StoreApi<Record<string, string>>;
  /** By group id: the `createdAt` of the newest message seen on this phone. The server may trail it. */
  readMarkers: StoreApi<Record<string, string>>;
  /** By group id. A former group's name stays for as long as a write to it is queued. */
  groupNames: StoreApi<Record<string, string>>;
  /** Whether the member chose "Use live sessions only". */
  liveOnly: StoreApi<{ isLiveOnly: boolean }>;
  /** Whether the member turned on reading weight from the health store. */
  bodyMassSetting: StoreApi<{ isEnabled: boolean }>;
  /** By achievement id: the version, such as a date, that this phone celebrated last. */
  celebrations: StoreApi<Record<string, string>>;
  /** By hint id: the version that the member has closed. */
  dismissals: StoreApi<Record<string, string>>;
}

export async function openLocalStores(
  storage: KeyValueStorage,
  unsentStorage: UnsentStorage,
): Promise<LocalStores> {
  const stores = {
    selectedGroup: createPersistedStore<GroupSelection>(
      createStoredValue(storage, 'selectedGroup'),
      { groupId: null },
    ),
    leaderboardSort: createPersistedStore<{ sortKey: SortKey }>(
      createStoredValue(storage, 'leaderboardSort'),
      { sortKey: 'points' },
    ),
    drafts: createPersistedStore<Record<string, string>>(unsentStorage.createValue('drafts'), {}),
    readMarkers: createPersistedStore<Record<string, string>>(
      createStoredValue(storage, 'readMarkers'),
      {},
    ),
    groupNames: createPersistedStore<Record<string, string>>(
      createStoredValue(storage, 'groupNames'),
      {},
    ),
    liveOnly: createPersistedStore<{ isLiveOnly: boolean }>(
      createStoredValue(storage, 'liveOnly'),
      { isLiveOnly: false },
    ),
    bodyMassSetting: createPersistedStore<{ isEnabled: boolean }>(
      createStoredValue(storage, 'bodyMassSetting'),
      { isEnabled: false },
    ),
    dismissals: createPersistedStore<Record<string, string>>(
      createStoredValue(storage, 'dismissals'),
      {},
    ),
    celebrations: createPersistedStore<Record<string, string>>(
      createStoredValue(storage, 'celebrations'),
      {},
    ),
  };
  await Promise.all(Object.values(stores).map((store) => store.persist.rehydrate()));
  return stores;
}

/** The group picked in the switcher, otherwise the first; undefined without a group. */
export function findSelectedGroup(
  groups: Group[] | undefined,
  { groupId }: GroupSelection,
): Group | undefined {
  return groups?.find(({ id }) => id === groupId) ?? groups?.[0];
}

export function selectGroup({ selectedGroup }: LocalStores, groupId: string): void {
  selectedGroup.setState({ groupId });
}

export function getDraft({ drafts }: LocalStores, groupId: string, kind: MessageKind): string {
  return drafts.getState()[`${groupId}.${kind}`] ?? '';
}

export function setDraft(
  { drafts }: LocalStores,
  groupId: string,
  kind: MessageKind,
  text: string,
): void {
  drafts.setState({ [`${groupId}.${kind}`]: text });
}
