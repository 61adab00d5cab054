import { countDaysBetween, type IsoDate } from '@wayfellow/core/dates';
import { countSeasonWeeks, type SeasonDates } from '@wayfellow/core/seasons';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/Flex';
import { Meter } from '@/components/Meter';
import { space, type Tone } from '@/theme';

interface WeekTrackProps {
  season: SeasonDates;
  today: IsoDate;
  tone: Tone | 'onAccent';
}

/** One bar for each week, filled up to and including today. */
export function WeekTrack({ season, today, tone }: WeekTrackProps): ReactElement {
  const elapsedWeeks = (countDaysBetween(season.startDate, today) + 1) / 7;
  return (
    <Row gap={space.x1}>
      {Array.from({ length: countSeasonWeeks(season) }, (_, index) => (
        <Column key={index} fills>
          <Meter fraction={elapsedWeeks - index} tone={tone} />
        </Column>
      ))}
    </Row>
  );
}
