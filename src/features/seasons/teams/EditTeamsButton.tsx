import type { Standings } from '@wayfellow/core/contracts/seasons';
import { canChangeTeams, toNewTeam } from '@wayfellow/core/teams/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useAccount } from '@/hooks/appContext';
import { useGroup } from '@/hooks/queries';
import { useLocalDate } from '@/hooks/useNow';
import { setTeams } from '@/queries/seasons';
import { TeamsSheet } from './TeamsSheet';

/** Renders nothing unless the viewer is the owner and the teams can still change. */
export function EditTeamsButton({ standings }: { standings: Standings }): ReactElement | null {
  const { t } = useTranslation(['teams', 'common']);
  const { season, teams = [] } = standings;
  const account = useAccount();
  const isOwner = useGroup(season.groupId)?.role === 'owner';
  const today = useLocalDate();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOwner || !canChangeTeams(season, today)) return null;
  const hasTeams = teams.length > 0;

  return (
    <>
      <Button
        label={t(hasTeams ? 'editor.edit' : 'editor.add')}
        icon="people"
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamsSheet
          groupId={season.groupId}
          initialTeams={hasTeams ? teams.map(toNewTeam) : undefined}
          isRemovable={hasTeams}
          submitLabel={t('common:actions.save')}
          onSubmit={(newTeams) => setTeams(account, season, newTeams)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
