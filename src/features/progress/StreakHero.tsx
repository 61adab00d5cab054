import type { Progress } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { Tag } from '@/components/Tag';
import { space } from '@/theme';
import { calculateConsistency, countWalkedDays } from './history';

/** Without a streak, it leads with the days on which the member walked instead of with a zero. */
export function StreakHero({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation('progress');
  const { current, best } = progress.streak;
  const { completedCount, dayCount } = calculateConsistency(progress.days);
  const walkedDayCount = countWalkedDays(progress.days);
  const showsStreak = current > 0 || walkedDayCount === 0;
  return (
    <HeroCard>
      <Column gap={space.x1}>
        <Row justify="space-between" gap={space.x1} wraps>
          <AppText variant="eyebrow" tone="onAccent">
            {t(showsStreak ? 'streak.current' : 'streak.walked')}
          </AppText>
          {best > 0 && <Tag label={t('streak.best', { count: best })} tone="onAccent" />}
        </Row>
        <Row gap={space.x2}>
          <Icon name={showsStreak ? 'flame' : 'footsteps'} tone="onAccent" size={38} />
          <Column fills>
            <AppText variant="figureLarge" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
              {t('streak.days', { count: showsStreak ? current : walkedDayCount })}
            </AppText>
          </Column>
        </Row>
      </Column>
      <Column gap={space.x2}>
        {completedCount > 0 && <Meter fraction={completedCount / dayCount} tone="onAccent" />}
        <AppText variant="smallStrong" tone="onAccent">
          {completedCount > 0
            ? t('streak.consistency', { completedCount, count: dayCount })
            : t('streak.firstDay')}
        </AppText>
      </Column>
    </HeroCard>
  );
}
