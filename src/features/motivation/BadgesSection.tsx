import { findNextBadge } from '@wayfellow/core/motivation/badges';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { MenuLink } from '@/components/Menu';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/appContext';
import { useBadges } from '@/hooks/queries';
import { space } from '@/theme';
import { BadgeMedal } from './badges/BadgeMedal';
import { describeBadgeProgress, describeEarnedCount } from './badges/badgeSummaries';

/** Profile's Section of badges. Without data it is a plain link, and its screen explains why. */
export function BadgesSection(): ReactElement {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const badges = useBadges().data;
  const nextBadge = badges && findNextBadge(badges);
  const nextUp =
    nextBadge &&
    t('badges.nextUp', {
      name: t(`badges.names.${nextBadge.key}`),
      progress: describeBadgeProgress(nextBadge, distanceUnits),
    });
  return (
    <Section
      title={t('badges.title')}
      accessory={
        badges && (
          <AppText variant="note" tone="textMuted">
            {describeEarnedCount(badges)}
          </AppText>
        )
      }
      index={1}
    >
      <Panel style={styles.panel}>
        {badges && (
          <Row wraps style={styles.grid}>
            {badges.map((badge) => (
              <Column key={badge.key} align="center" style={styles.cell}>
                <BadgeMedal badge={badge} size={46} />
              </Column>
            ))}
          </Row>
        )}
        <MenuLink
          icon="ribbon"
          label={t('badges.open')}
          detail={nextUp}
          onPress={() => router.navigate('/badges')}
        />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.x1, gap: space.x2 },
  grid: { rowGap: space.x3, paddingTop: space.x3, marginHorizontal: -space.x2 },
  cell: { width: '20%' },
});
