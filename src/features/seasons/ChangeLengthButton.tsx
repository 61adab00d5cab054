import { useMutation } from '@tanstack/react-query';
import type { Season } from '@wayfellow/core/contracts/seasons';
import { canChangeLength, getWeekEndDate } from '@wayfellow/core/seasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/appContext';
import { useGroup } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { changeSeasonLength } from '@/queries/seasons';
import { LengthPicker } from './LengthPicker';

function LengthSheet({ season, onClose }: { season: Season; onClose(): void }): ReactElement {
  const { t } = useTranslation(['seasons', 'common']);
  const account = useAccount();
  const [weeks, setWeeks] = useState(season.weeks);
  const change = useMutation({
    mutationFn: () => changeSeasonLength(account, season, weeks),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('changeLength.action')} onClose={onClose}>
      <LengthPicker weeks={weeks} onChange={setWeeks} />
      <AppText variant="note" tone="textMuted">
        {t('changeLength.summary', {
          end: formatDate(getWeekEndDate(season.startDate, weeks), 'long'),
        })}
      </AppText>
      <ErrorCallout error={change.error} />
      <Button
        label={t('common:actions.save')}
        isBusy={change.isPending}
        onPress={() => change.mutate()}
      />
    </Sheet>
  );
}

/** Renders nothing unless the viewer is the owner and the length can still change. */
export function ChangeLengthButton({ season }: { season: Season }): ReactElement | null {
  const { t } = useTranslation('seasons');
  const isOwner = useGroup(season.groupId)?.role === 'owner';
  const today = useLocalDate();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOwner || !canChangeLength(season, today)) return null;

  return (
    <>
      <Button label={t('changeLength.action')} variant="tinted" onPress={() => setIsOpen(true)} />
      {isOpen && <LengthSheet season={season} onClose={() => setIsOpen(false)} />}
    </>
  );
}
