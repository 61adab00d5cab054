import type { RecentResult } from '@wayfellow/core/contracts/finale';
import type { Group } from '@wayfellow/core/contracts/groups';
import { MINUTE_MS } from '@wayfellow/core/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Rosette } from '@/components/Rosette';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import { useNow } from '@/hooks/useNow';
import { formatCount, formatOrdinal } from '@/lib/format';
import { space } from '@/theme';
import { describeOutcome } from './describeOutcome';

interface FinaleCardProps {
  group: Group;
  result: RecentResult;
}

/** A championship's result on Home, until it expires. A tap opens its finale. */
export function FinaleCard({ group, result }: FinaleCardProps): ReactElement | null {
  const { t } = useTranslation(['finale', 'home']);
  const { userId } = useAccount();
  const now = useNow(MINUTE_MS);
  if (Date.parse(result.expiresAt) <= now) return null;
  const { seasonId, name, viewerRank, memberCount } = result;
  const tone = viewerRank === 1 || result.teamResult?.hasOwnTeamWon ? 'done' : 'accent';

  return (
    <Tappable onPress={() => router.navigate(`/seasons/${seasonId}?groupId=${group.id}`)}>
      <Panel>
        <Row gap={space.x3}>
          <Rosette icon="trophy" tone={tone} size={48} />
          <Column fills gap={2}>
            <AppText variant="tiny" tone={tone} numberOfLines={2}>
              {t('card.overline', {
                season: name ?? t('home:standing.championship'),
                group: group.name,
              })}
            </AppText>
            <AppText variant="bodyStrong">{describeOutcome(result, userId)}</AppText>
            <AppText variant="note" tone="textMuted">
              {viewerRank !== null && viewerRank > 1
                ? t('card.rank', {
                    rank: formatOrdinal(viewerRank),
                    total: formatCount(memberCount),
                  })
                : t('card.open')}
            </AppText>
          </Column>
          <Icon name="chevron-forward" tone="textFaint" size={18} />
        </Row>
      </Panel>
    </Tappable>
  );
}
