import type { Group } from '@wayfellow/core/contracts/groups';
import {
  DAILY_CHALLENGE_POINTS,
  MAX_STEP_POINTS_PER_DAY,
  STEPS_PER_POINT,
  WEEKLY_CHALLENGE_POINTS,
} from '@wayfellow/core/points';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { openProgress } from '@/features/challenges/navigation';
import { TogetherLinks } from '@/features/motivation/TogetherLinks';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';

export function BoardFooter({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('leaderboard');
  return (
    <Column gap={space.x4} style={{ paddingTop: space.x4 }}>
      <MenuGroup>
        {group.memberCount === 1 && (
          <MenuLink
            icon="person-add"
            label={t('invite.label')}
            detail={t('invite.detail')}
            onPress={() => router.push(`/group/${group.id}/invite`)}
          />
        )}
        <MenuLink
          icon="stats-chart"
          label={t('progress.label')}
          detail={t('progress.detail')}
          onPress={() => openProgress(group.id)}
        />
      </MenuGroup>
      <TogetherLinks groupId={group.id} />
      <AppText variant="note" tone="inkSoft" isCentered>
        {t('scoring', {
          daily: DAILY_CHALLENGE_POINTS,
          weekly: WEEKLY_CHALLENGE_POINTS,
          steps: formatSteps(STEPS_PER_POINT),
          cap: MAX_STEP_POINTS_PER_DAY,
        })}
      </AppText>
    </Column>
  );
}
