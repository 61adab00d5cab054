import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useGroups } from '@/features/groups/queries';
import { useAccount, useServices } from '@/lib/appContext';
import { fetchGroupChallenges } from './groupChallenges';
import { updateChallengeNotices } from './updateChallengeNotices';
import { useAreNoticesAllowed, useNoticePreferences } from './useNotifier';

/** Updates the challenge notices after each health sync and each live session's verdict. */
export function useChallengeNotices(): void {
  const services = useServices();
  const account = useAccount();
  const groups = useGroups().data;
  const isAllowed = useAreNoticesAllowed();
  const isReminderEnabled = useNoticePreferences().challengeReminder;
  const isSyncing = useStore(
    account.healthSync.store,
    ({ status }) => status === 'syncing' || status === 'verifying',
  );
  const [lastLiveEvidenceId, setLastLiveEvidenceId] = useState<string>();

  useEffect(
    () =>
      account.verdicts.subscribe(({ id, source }) => {
        if (source === 'live_session') setLastLiveEvidenceId(id);
      }),
    [account],
  );

  useEffect(() => {
    if (!groups || !isAllowed || isSyncing) return undefined;
    let isSuperseded = false;
    // The query cache can be older than a background sync, so this asks the server. When that
    // fails, the earlier schedule stays until the next sync.
    void fetchGroupChallenges(account.api, groups).then(
      (challenges) =>
        isSuperseded ? undefined : updateChallengeNotices(services, account, challenges),
      () => undefined,
    );
    return () => {
      isSuperseded = true;
    };
  }, [services, account, groups, isAllowed, isReminderEnabled, isSyncing, lastLiveEvidenceId]);
}
