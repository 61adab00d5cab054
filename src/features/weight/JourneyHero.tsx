import type { Journey } from '@wayfellow/core/contracts/weight';
import type { GoalGrams } from '@wayfellow/core/weight/goal';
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
import { formatDate } from '@/lib/format';
import { formatSeasonPhase } from '@/lib/seasonLabels';
import { space } from '@/theme';
import type { WeighInEntry } from './queuedWeighIns';
import { formatGrams } from './weightLabels';

interface JourneyHeroProps {
  journey: Journey;
  goal: GoalGrams;
  latestEntry: WeighInEntry | undefined;
}

export function JourneyHero({ journey, goal, latestEntry }: JourneyHeroProps): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const { startGrams, goalGrams } = goal;
  const latestGrams = latestEntry?.grams ?? startGrams;
  const remainingGrams = Math.max(0, latestGrams - goalGrams);
  const fraction = Math.max(0, 1 - remainingGrams / (startGrams - goalGrams));
  const percent = fraction.toLocaleString(undefined, { style: 'percent' });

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
          <AppText variant="figure" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
            {formatGrams(latestGrams, units)}
          </AppText>
          <AppText variant="small" tone="onAccent">
            {latestEntry
              ? t('hero.latest', { date: formatDate(latestEntry.date, 'medium') })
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
        <HeroFigure label={t('hero.remaining')} figure={formatGrams(remainingGrams, units, 1)} />
      </Row>
    </HeroCard>
  );
}
