import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { FigureTile } from '@/components/FigureTile';
import { Row } from '@/components/Flex';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/appContext';
import { useRecords } from '@/hooks/queries';
import { formatCount, formatDate, formatDistance, formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';

/** Profile's personal records. Renders nothing before the first counted step. */
export function RecordsSection(): ReactElement | null {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const records = useRecords().data;
  if (!records?.bestDay || !records.bestWeek || !records.longestDay) return null;
  const { bestDay, bestWeek, longestDay } = records;

  return (
    <Section title={t('records.title')} index={1}>
      <Row gap={space.x3} align="stretch">
        <FigureTile
          icon="footsteps"
          figure={formatCount(bestDay.value)}
          label={t('records.bestDay')}
          detail={formatDate(bestDay.date, 'shortWithYear')}
        />
        <FigureTile
          icon="calendar"
          figure={formatCount(bestWeek.value)}
          label={t('records.bestWeek')}
          detail={formatDate(bestWeek.date, 'shortWithYear')}
        />
      </Row>
      <Row gap={space.x3} align="stretch">
        <FigureTile
          icon="navigate"
          tone="distance"
          figure={formatDistance(longestDay.value, distanceUnits)}
          label={t('records.longestDay')}
          detail={formatDate(longestDay.date, 'shortWithYear')}
        />
        {records.bestStreak > 0 && (
          <FigureTile
            icon="flame"
            figure={t('records.days', { count: records.bestStreak })}
            label={t('records.bestStreak')}
          />
        )}
      </Row>
      <AppText variant="note" tone="textMuted" isCentered>
        {t('records.totals', {
          steps: formatOwnSteps(records.totalSteps),
          distance: formatDistance(records.totalDistanceM, distanceUnits),
        })}
      </AppText>
    </Section>
  );
}
