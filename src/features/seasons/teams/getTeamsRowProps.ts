import type { NewTeam } from '@wayfellow/core/contracts/teams';
import { t } from 'i18next';
import type { MenuLabelProps } from '@/components/Menu';

/** The row that stands for a new season's teams. */
export function getTeamsRowProps(teams: readonly NewTeam[] | undefined): MenuLabelProps {
  if (!teams)
    return { icon: 'people', label: t('teams:option.label'), detail: t('teams:option.detail') };
  return {
    icon: 'people',
    label: t('teams:editor.teamCount', { count: teams.length }),
    detail: teams.map(({ name }) => name).join(' · '),
  };
}
