import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Account } from '@/client/account';
import { selectGroup } from '@/client/localStores';
import { useAccount, useServices } from '@/hooks/appContext';
import type { Notice } from '@/services/pushService';

const TAB_PATHS = ['/', '/challenges', '/season'];

function openNotice(account: Account, { path, groupId }: Notice): void {
  if (groupId !== undefined) selectGroup(account, groupId);
  // From a screen above Home, navigating to a tab would push a second Home.
  if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

export function useNoticeTaps(): void {
  const { push } = useServices();
  const account = useAccount();
  useEffect(() => push.onReceive((notice) => openNotice(account, notice)), [push, account]);
}
