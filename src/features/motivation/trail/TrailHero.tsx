import type { Trail } from '@wayfellow/core/contracts/motivation';
import { countDaysBetween, type IsoDate } from '@wayfellow/core/dates';
import { getTrailLengthM } from '@wayfellow/core/motivation/trailCatalog';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { useUser } from '@/hooks/appContext';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { space } from '@/theme';
import { describeTrailPosition, describeTrailProgress } from '../summaries';

function describeSchedule(trail: Trail, today: IsoDate): string {
  const { startDate, finishedDate, arrivalDate } = trail;
  if (finishedDate) {
    return t('motivation:trail.completeSummary', {
      count: countDaysBetween(startDate, finishedDate) + 1,
      date: formatDate(finishedDate, 'withYear'),
    });
  }
  if (startDate > today)
    return t('motivation:trail.startsLater', { date: formatDate(startDate, 'long') });
  if (!arrivalDate) return t('motivation:trail.noArrival');
  return t('motivation:trail.arrival', { date: formatDate(arrivalDate, 'withYear') });
}

export function TrailHero({ trail }: { trail: Trail }): ReactElement {
  const { distanceUnits } = useUser();
  const today = useLocalDate();
  const { trailKey, walkedM, finishedDate } = trail;
  const fraction = walkedM / getTrailLengthM(trailKey);
  return (
    <HeroCard>
      <Column gap={space.x1}>
        <AppText variant="eyebrow" tone="onAccent">
          {t(finishedDate ? 'motivation:trail.complete' : 'motivation:trail.nextStop')}
        </AppText>
        <AppText variant="title" tone="onAccent">
          {describeTrailPosition(trailKey, walkedM, distanceUnits)}
        </AppText>
      </Column>
      <Column gap={space.x2}>
        <Meter fraction={fraction} tone="onAccent" />
        <Row justify="space-between" wraps>
          <AppText variant="noteStrong" tone="onAccent">
            {describeTrailProgress(trailKey, walkedM, distanceUnits)}
          </AppText>
          <AppText variant="noteStrong" tone="onAccent">
            {t('motivation:percent', { value: Math.floor(fraction * 100) })}
          </AppText>
        </Row>
      </Column>
      <Row gap={space.x2}>
        <Icon name={finishedDate ? 'trophy' : 'flag'} tone="onAccent" size={18} />
        <Column fills>
          <AppText variant="small" tone="onAccent">
            {describeSchedule(trail, today)}
          </AppText>
        </Column>
      </Row>
    </HeroCard>
  );
}
