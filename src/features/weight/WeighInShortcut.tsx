import { getSeasonStatus } from '@wayfellow/core/seasons';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { useJourneyList } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';
import { omitDeletedEntries } from './queuedWeighIns';
import { useHistoryEntries, useWeighInWrites } from './weighInHooks';
import { WeighInSheet } from './WeighInSheet';

const STATUS_SYMBOLS = {
  saved: { icon: 'checkmark-circle', tone: 'private' },
  pending: { icon: 'time-outline', tone: 'private' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

/** Today's weigh-in, for a member with a running journey or a history. It displays no weight. */
export function WeighInShortcut(): ReactElement | null {
  const { t } = useTranslation('weight');
  const today = useLocalDate();
  const entries = omitDeletedEntries(useHistoryEntries());
  const hasFailedWrite = useWeighInWrites().some(({ failure }) => failure);
  const hasRunningJourney = useJourneyList().data?.some(
    (journey) => getSeasonStatus(journey, today) === 'active',
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!hasRunningJourney && entries.length === 0) return null;

  function getStatus(): keyof typeof STATUS_SYMBOLS | undefined {
    if (hasFailedWrite) return 'failed';
    const entry = entries.find(({ date }) => date === today);
    if (!entry) return undefined;
    return entry.state === 'pending' ? 'pending' : 'saved';
  }
  const status = getStatus();

  return (
    <>
      {status ? (
        <MenuGroup>
          <MenuLink
            {...STATUS_SYMBOLS[status]}
            label={t(`shortcut.${status}`)}
            detail={t('onlyYou')}
            onPress={() => router.navigate('/my-weight')}
          />
        </MenuGroup>
      ) : (
        <Button
          label={t('shortcut.add')}
          icon="scale"
          tone="private"
          variant="tinted"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <WeighInSheet
          initialDate={today}
          today={today}
          entries={entries}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
