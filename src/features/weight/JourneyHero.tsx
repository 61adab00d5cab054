import type { Journey } from '@wayfellow/core/contracts/weight';
import { getGoalProgress, type GoalGrams } from '@wayfellow/core/weight/goal';
import type { TrendEntry } from '@wayfellow/core/weight/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { HeroFigure } from '@/components/HeroFigure';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { formatDate, formatPercent } from '@/lib/format';
import { formatSeasonPhase } from '@/lib/seasonLabels';
import { space } from '@/theme';
import { formatDifference, formatGrams } from './weightLabels';

interface JourneyHeroProps {
  journey: Journey;
  goal: GoalGrams;
  latestEntry: TrendEntry | undefined;
}

export function JourneyHero({ journey, goal, latestEntry }: JourneyHeroProps): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const { startGrams, goalGrams } = goal;
  const trendGrams = latestEntry?.trendGrams ?? startGrams;
  const progress = getGoalProgress(goal, trendGrams);
  const { remainingGrams } = progress;
  const fraction = progress.percent / 100;
  const percent = formatPercent(fraction);

  return (
    <HeroCard tone="private">
      <Row justify="space-between" gap={space.x2} wraps>
        <AppText variant="eyebrow" tone="onAccent">
          {formatSeasonPhase(journey, journey.today)}
        </AppText>
        <Tag label={t('onlyYou')} icon="lock-closed" tone="onAccent" />
      </Row>
      <Row gap={space.x2}>
        <Column fills>
          <AppText
            variant={units === 'st' ? 'heading' : 'figure'}
            tone="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatGrams(trendGrams, units)}
          </AppText>
          <AppText variant="small" tone="onAccent">
            {latestEntry
              ? t('hero.trend', { date: formatDate(latestEntry.date, 'medium') })
              : t('hero.noWeighIn')}
          </AppText>
        </Column>
        <Ring fraction={fraction} size={76} tone="onAccent" label={t('hero.progress', { percent })}>
          {remainingGrams === 0 ? (
            <Icon name="checkmark" tone="onAccent" size={32} />
          ) : (
            <AppText variant="bodyStrong" tone="onAccent" maxFontSizeMultiplier={1.2}>
              {percent}
            </AppText>
          )}
        </Ring>
      </Row>
      <Row justify="space-between" gap={space.x2} wraps>
        <HeroFigure label={t('hero.start')} figure={formatGrams(startGrams, units)} />
        <HeroFigure label={t('hero.goal')} figure={formatGrams(goalGrams, units)} />
        <HeroFigure label={t('hero.remaining')} figure={formatDifference(remainingGrams, units)} />
      </Row>
    </HeroCard>
  );
}
