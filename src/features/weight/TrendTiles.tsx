import type { IsoDate } from '@wayfellow/core/dates';
import { calculateWeeklyRate, type TrendEntry } from '@wayfellow/core/weight/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '@/components/FigureTile';
import { Row } from '@/components/Flex';
import { useUser } from '@/hooks/appContext';
import { formatDate } from '@/lib/format';
import { space } from '@/theme';
import { formatChange } from './weightLabels';

interface TrendTilesProps {
  trend: readonly TrendEntry[];
  goalDate: IsoDate | null;
  today: IsoDate;
}

/** The rate a week and the goal's estimated date. Renders nothing before there is a rate. */
export function TrendTiles({ trend, goalDate, today }: TrendTilesProps): ReactElement | null {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const weeklyRate = calculateWeeklyRate(trend);
  if (weeklyRate === null) return null;
  return (
    <Row gap={space.x3} align="stretch">
      <FigureTile
        icon="speedometer"
        tone="private"
        figure={formatChange(weeklyRate, units)}
        label={t('hero.rate')}
      />
      {goalDate !== null && (
        <FigureTile
          icon="flag"
          tone="private"
          figure={formatDate(
            goalDate,
            goalDate.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear',
          )}
          label={t('hero.goalDate')}
        />
      )}
    </Row>
  );
}
