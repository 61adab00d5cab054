import type { Group } from '@wayfellow/core/contracts/groups';
import { MINUTE_MS } from '@wayfellow/core/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Rosette } from '@/components/Rosette';
import { Tappable } from '@/components/Tappable';
import { useNow } from '@/hooks/useNow';
import { space, type Tone } from '@/theme';

interface ResultCardProps {
  group: Group;
  seasonId: string;
  seasonName: string | null;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  expiresAt: number;
}

/** An ended championship on Home, until `expiresAt`. A tap opens its finale. */
export function ResultCard({
  group,
  seasonId,
  seasonName,
  icon,
  tone,
  title,
  detail,
  expiresAt,
}: ResultCardProps): ReactElement | null {
  const { t } = useTranslation(['finale', 'home']);
  const now = useNow(MINUTE_MS);
  if (expiresAt <= now) return null;

  return (
    <Tappable onPress={() => router.navigate(`/seasons/${seasonId}?groupId=${group.id}`)}>
      <Panel>
        <Row gap={space.x3}>
          <Rosette icon={icon} tone={tone} size={48} />
          <Column fills gap={2}>
            <AppText variant="tiny" tone={tone} numberOfLines={2}>
              {t('card.overline', {
                season: seasonName ?? t('home:standing.championship'),
                group: group.name,
              })}
            </AppText>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="note" tone="textMuted">
              {detail}
            </AppText>
          </Column>
          <Icon name="chevron-forward" tone="textFaint" size={18} />
        </Row>
      </Panel>
    </Tappable>
  );
}
