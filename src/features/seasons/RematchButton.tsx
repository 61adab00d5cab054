import type { Season } from '@wayfellow/core/contracts/seasons';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Column } from '@/components/Flex';
import { useGroup, useSeasons, useStandings } from '@/hooks/queries';
import { space } from '@/theme';
import { hasSuccessor } from './partitionSeasons';
import { TeamRematchSheet } from './teams/TeamRematchSheet';
import { useCreateSeason } from './useCreateSeason';

interface RematchButtonProps {
  season: Season;
  today: IsoDate;
}

/** Lets the owner repeat an ended season. It starts tomorrow, so that a stray tap can be undone. */
export function RematchButton({ season, today }: RematchButtonProps): ReactElement | null {
  const { t } = useTranslation('seasons');
  const { groupId, type, weeks } = season;
  const isOwner = useGroup(groupId)?.role === 'owner';
  const groupSeasons = useSeasons(groupId).data;
  const creation = useCreateSeason(groupId);
  const teams = useStandings(groupId, season.id).data?.teams ?? [];
  const [isChoosingTeams, setIsChoosingTeams] = useState(false);
  if (!isOwner || !groupSeasons || hasSuccessor(season, groupSeasons)) return null;
  const rematch = { type, weeks, startDate: addDays(today, 1) };

  return (
    <Column gap={space.x2} style={{ marginTop: space.x2 }}>
      {!isChoosingTeams && <ErrorCallout error={creation.error} />}
      <Button
        label={t('rematch.action')}
        accessibilityLabel={t('rematch.label', { type: t(`types.${type}`) })}
        icon="refresh"
        isBusy={creation.isPending}
        onPress={() => (teams.length > 0 ? setIsChoosingTeams(true) : creation.mutate(rematch))}
      />
      <AppText variant="note" tone="textMuted" isCentered>
        {t('rematch.hint', { weeks: t('weeks', { count: weeks }) })}
      </AppText>
      {isChoosingTeams && (
        <TeamRematchSheet
          groupId={groupId}
          teams={teams}
          onSubmit={(newTeams) =>
            creation.mutateAsync({ ...rematch, teams: newTeams ?? undefined })
          }
          onClose={() => setIsChoosingTeams(false)}
        />
      )}
    </Column>
  );
}
