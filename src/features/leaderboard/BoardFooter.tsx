import type { Group } from '@wayfellow/core/contracts/groups';
import {
  DAILY_CHALLENGE_POINTS,
  MAX_STEP_POINTS_PER_DAY,
  STEPS_PER_POINT,
  WEEKLY_CHALLENGE_POINTS,
} from '@wayfellow/core/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { MenuGroup } from '@/components/Menu';
import { InviteFriendsLink } from '@/features/groups/invite/InviteFriendsLink';
import { MostImprovedLink, RecapLink, TrailLink } from '@/features/motivation/TogetherLinks';
import { ProgressLink } from '@/features/progress/ProgressLink';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';

export function BoardFooter({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('leaderboard');
  return (
    <Column gap={space.x4} style={{ paddingTop: space.x4 }}>
      <MenuGroup>
        {group.memberCount === 1 && <InviteFriendsLink group={group} />}
        <ProgressLink groupId={group.id} />
        <RecapLink groupId={group.id} />
        <MostImprovedLink groupId={group.id} />
        <TrailLink groupId={group.id} />
      </MenuGroup>
      <AppText variant="note" tone="textMuted" isCentered>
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
