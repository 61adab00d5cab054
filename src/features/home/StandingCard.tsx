import type { GroupOverview } from '@wayfellow/core/contracts/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { space } from '@/theme';
import { describeGap, describePosition, isStandingCurrent } from './standingText';

/** The viewer's rank in the running championship or the week. A tap opens that leaderboard. */
export function StandingCard({ overview }: { overview: GroupOverview }): ReactElement | null {
  const { t } = useTranslation('home');
  if (!isStandingCurrent(overview)) return null;
  const { season } = overview.standing;
  const period = season ? 'season' : 'week';
  const gap = describeGap(overview);

  return (
    <Section index={1}>
      <Tappable
        onPress={() =>
          router.navigate(`/group/${overview.groupId}?tab=leaderboard&period=${period}`)
        }
      >
        <Panel style={{ paddingVertical: space.x3 }}>
          <Row gap={space.x2}>
            <Column fills gap={2}>
              <Row gap={space.x1}>
                <Icon name={season ? 'trophy' : 'podium'} tone="accent" size={14} />
                <AppText
                  variant="eyebrow"
                  tone="accent"
                  numberOfLines={2}
                  style={{ flexShrink: 1 }}
                >
                  {season ? (season.name ?? t('standing.championship')) : t('standing.week')}
                </AppText>
              </Row>
              <AppText variant="subheading">{describePosition(overview)}</AppText>
              {gap !== undefined && (
                <AppText variant="small" tone="textMuted">
                  {gap}
                </AppText>
              )}
            </Column>
            <Icon name="chevron-forward" tone="textFaint" size={18} />
          </Row>
        </Panel>
      </Tappable>
    </Section>
  );
}
