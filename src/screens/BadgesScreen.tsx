import { MIN_BREAK_DAYS } from '@wayfellow/core/motivation/activitySummary';
import { ACTIVE_DAY_STEPS } from '@wayfellow/core/motivation/awards';
import { BADGE_RULES, type Badge } from '@wayfellow/core/motivation/badges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { BadgeMedal } from '@/features/motivation/badges/BadgeMedal';
import {
  describeBadgeProgress,
  describeEarnedCount,
} from '@/features/motivation/badges/badgeSummaries';
import { formatTargetDistance } from '@/features/motivation/summaries';
import { useUser } from '@/hooks/appContext';
import { useBadges } from '@/hooks/queries';
import { formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';

// With large text a row holds one tile instead of two.
const MIN_TILE_WIDTH = 110;

function BadgeTile({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const { fontScale } = useWindowDimensions();
  const goal = t(`badges.goals.${BADGE_RULES[badge.key].metric}`, {
    count: badge.target,
    distance: formatTargetDistance(badge.target, distanceUnits),
    breakDays: MIN_BREAK_DAYS,
    steps: formatOwnSteps(ACTIVE_DAY_STEPS),
  });
  return (
    <Panel style={[styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) }]}>
      <BadgeMedal badge={badge} size={72} />
      <Column gap={2} style={styles.text}>
        <AppText variant="smallStrong" isCentered aria-hidden>
          {t(`badges.names.${badge.key}`)}
        </AppText>
        <AppText variant="note" tone="textMuted" isCentered>
          {goal}
        </AppText>
      </Column>
      <AppText
        variant="noteStrong"
        tone={badge.isEarned ? 'done' : 'textPrimary'}
        isCentered
        aria-hidden
      >
        {describeBadgeProgress(badge, distanceUnits)}
      </AppText>
    </Panel>
  );
}

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation('motivation');
  const badgesQuery = useBadges();
  return (
    <Page
      title={t('badges.title')}
      subtitle={badgesQuery.data && describeEarnedCount(badgesQuery.data)}
    >
      <QueryView query={badgesQuery}>
        {(badges) => (
          <Section>
            <Row wraps gap={space.x3} align="stretch">
              {badges.map((badge) => (
                <BadgeTile key={badge.key} badge={badge} />
              ))}
            </Row>
            <AppText variant="note" tone="textMuted" isCentered>
              {t('badges.note')}
            </AppText>
          </Section>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, alignItems: 'center', paddingHorizontal: space.x3 },
  text: { flexGrow: 1, alignSelf: 'stretch' },
});
