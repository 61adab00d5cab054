import { router } from 'expo-router';
import { useEffect } from 'react';
import { useGroups } from '@/features/groups/queries';
import { useAccount, useClient, useServices } from '@/lib/appContext';
import type { Notice } from '@/services/pushService';
import { selectGroup } from '@/store/selectedGroupStore';
import { useChallengeNotices } from './useChallengeNotices';
import { useNoticePermission } from './useNoticePermission';
import { useNotifier } from './useNotifier';
import { buildVerdictAnnouncement } from './verdictAnnouncements';

const TAB_PATHS = ['/', '/challenges', '/season'];

function openNotice({ path, groupId }: Notice): void {
  if (groupId !== undefined) selectGroup(groupId);
  // From a screen above Home, navigating to a tab would push a second Home.
  if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

export function useNoticeEffects(): void {
  const client = useClient();
  const { push } = useServices();
  const { verdicts } = useAccount();
  const notifier = useNotifier();
  const groups = useGroups().data;

  useNoticePermission();
  useChallengeNotices();

  useEffect(() => push.onReceive(openNotice), [push]);

  useEffect(
    () =>
      verdicts.subscribe((evidence) =>
        notifier.announce(buildVerdictAnnouncement(evidence, groups ?? [])),
      ),
    [verdicts, notifier, groups],
  );

  // Not done on unmount, because Android also unmounts the app when its activity ends.
  useEffect(
    () =>
      client.store.subscribe(({ user }) => {
        if (!user) void notifier.close();
        else if (user.status !== 'active') void push.cancelAll();
      }),
    [client, notifier, push],
  );
}
