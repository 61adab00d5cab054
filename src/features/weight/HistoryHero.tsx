import { calculateWeeklyRate, type TrendEntry } from '@wayfellow/core/weight/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { HeroFigure } from '@/components/HeroFigure';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { space } from '@/theme';
import { formatChange, formatGrams } from './weightLabels';

export function HistoryHero({ trend }: { trend: readonly TrendEntry[] }): ReactElement | null {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const firstEntry = trend[0];
  const lastEntry = trend.at(-1);
  if (!firstEntry || !lastEntry) return null;

  const weeklyRate = calculateWeeklyRate(trend);
  return (
    <HeroCard tone="private">
      <Row justify="space-between" gap={space.x2} wraps>
        <AppText variant="eyebrow" tone="onAccent">
          {t('history.trendWeight')}
        </AppText>
        <Tag label={t('onlyYou')} icon="lock-closed" tone="onAccent" />
      </Row>
      <AppText variant="figure" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
        {formatGrams(lastEntry.trendGrams, units)}
      </AppText>
      <Row justify="space-between" gap={space.x2} wraps>
        <HeroFigure label={t('history.latest')} figure={formatGrams(lastEntry.grams, units)} />
        {weeklyRate !== null && (
          <HeroFigure label={t('hero.rate')} figure={formatChange(weeklyRate, units)} />
        )}
        {trend.length > 1 && (
          <HeroFigure
            label={t('history.overall')}
            figure={formatChange(lastEntry.trendGrams - firstEntry.trendGrams, units)}
          />
        )}
      </Row>
    </HeroCard>
  );
}
