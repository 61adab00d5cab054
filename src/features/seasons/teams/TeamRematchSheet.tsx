import type { NewTeam, TeamStanding } from '@wayfellow/core/contracts/teams';
import { toNewTeam } from '@wayfellow/core/teams/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { TeamsSheet } from './TeamsSheet';

interface TeamRematchSheetProps {
  groupId: string;
  teams: readonly TeamStanding[];
  onSubmit(teams: NewTeam[] | null): unknown;
  onClose(): void;
}

/** Offers the same teams or a new balance, and shows either before the season is created. */
export function TeamRematchSheet({ teams, ...sheetProps }: TeamRematchSheetProps): ReactElement {
  const { t } = useTranslation(['teams', 'seasons']);
  const [choice, setChoice] = useState<'same' | 'balance'>();

  if (choice) {
    return (
      <TeamsSheet
        {...sheetProps}
        initialTeams={teams.map(toNewTeam)}
        startsBalanced={choice === 'balance'}
        isRemovable
        submitLabel={t('rematch.submit')}
      />
    );
  }
  return (
    <Sheet title={t('seasons:rematch.action')} onClose={sheetProps.onClose}>
      <MenuGroup>
        <MenuLink
          icon="people"
          label={t('rematch.same')}
          detail={t('rematch.sameDetail')}
          onPress={() => setChoice('same')}
        />
        <MenuLink
          icon="shuffle"
          label={t('rematch.balance')}
          detail={t('rematch.balanceDetail')}
          onPress={() => setChoice('balance')}
        />
      </MenuGroup>
    </Sheet>
  );
}
