import type { Group } from '@wayfellow/core/contracts/groups';
import type { Account } from '@/client/account';
import { selectGroup } from '@/client/localStores';

/** Selects a group that the member has just created or joined, and syncs the days that it opens. */
export function activateGroup(account: Account, group: Group): void {
  selectGroup(account, group.id);
  void account.healthSync.sync();
}
