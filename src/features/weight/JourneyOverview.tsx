import type { Goal, Journey } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { getFinalizationTime, getSeasonStatus } from '@wayfellow/core/seasons';
import { toGoalGrams } from '@wayfellow/core/weight/goal';
import { toGrams } from '@wayfellow/core/weight/grams';
import { scoreJourney, type JourneyFacts } from '@wayfellow/core/weight/journeyScore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { PageBody } from '@/components/Page';
import { useAccount, useUser } from '@/hooks/appContext';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { FailedWeighIns } from './FailedWeighIns';
import { JourneyHero } from './JourneyHero';
import { JourneySettings } from './JourneySettings';
import { MedicalDisclaimer } from './MedicalDisclaimer';
import { PointsBreakdown } from './PointsBreakdown';
import { PrivateSection } from './PrivateSection';
import { listWeighInEntries, selectJourneyWrites } from './queuedWeighIns';
import { TrendChart } from './TrendChart';
import { WeighInList } from './WeighInList';
import { WeighInSheet } from './WeighInSheet';
import { formatWeeklyLimit } from './weightLabels';

function toJourneyFacts({ startDate, endDate, weighIns }: Journey, goal: Goal): JourneyFacts {
  return {
    startDate,
    endDate,
    ...toGoalGrams(goal),
    forfeitedWeeks: goal.forfeitedWeeks,
    weighIns: weighIns.map(({ kg, ...weighIn }) => ({ ...weighIn, grams: toGrams(kg, 'kg') })),
  };
}

/** The private screen of a member who has a goal. */
export function JourneyOverview({ journey, goal }: { journey: Journey; goal: Goal }): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const { seasonId, today } = journey;
  const writes = selectJourneyWrites(useStore(useAccount().queue.store).writes, seasonId);
  const isFinal = useNow() >= getFinalizationTime(journey.endDate);
  const [editedDate, setEditedDate] = useState<IsoDate | null>(null);

  const status = getSeasonStatus(journey, today);
  const facts = toJourneyFacts(journey, goal);
  const score = scoreJourney(facts, today);
  const entries = listWeighInEntries(journey.weighIns, writes);
  const visibleEntries = entries.filter((entry) => entry.state !== 'deleting');
  const latestEntry = visibleEntries.at(-1);
  const lastEndedWeek = score.weeks.filter((week) => week.outcome !== 'open').at(-1);
  const hasEntryToday = latestEntry?.date === today;

  const footer = status === 'active' && (
    <Button
      label={t(hasEntryToday ? 'weighIns.editToday' : 'weighIns.add')}
      icon={hasEntryToday ? 'pencil' : 'add'}
      tone="private"
      onPress={() => setEditedDate(today)}
    />
  );

  return (
    <PageBody footer={footer}>
      <FailedWeighIns seasonId={seasonId} />
      <JourneyHero journey={journey} goal={facts} latestEntry={latestEntry} />
      {!journey.group && <Callout icon="lock-closed" tone="private" message={t('outsideGroup')} />}
      {lastEndedWeek?.outcome === 'tooFast' && (
        <Callout
          icon="leaf"
          tone="private"
          title={t('tooFast.title')}
          message={t('tooFast.message', {
            week: lastEndedWeek.weekNumber,
            limit: formatWeeklyLimit(units),
          })}
        />
      )}
      <PrivateSection title={t('chart.title')} index={0}>
        {latestEntry ? (
          <TrendChart journey={journey} goal={facts} entries={visibleEntries} weeks={score.weeks} />
        ) : (
          <Callout
            icon="analytics"
            tone="private"
            message={t(`chart.empty.${status}`, { date: formatDate(journey.startDate, 'long') })}
          />
        )}
      </PrivateSection>
      {entries.length > 0 && (
        <PrivateSection title={t('weighIns.title')} index={1}>
          <WeighInList entries={entries} today={today} onEdit={setEditedDate} />
        </PrivateSection>
      )}
      <PrivateSection title={t('points.title')} index={2}>
        <PointsBreakdown score={score} startDate={journey.startDate} joinedDate={goal.joinedDate} />
      </PrivateSection>
      <JourneySettings journey={journey} goal={goal} isFinal={isFinal} />
      <MedicalDisclaimer />
      {editedDate !== null && (
        <WeighInSheet
          journey={journey}
          date={editedDate}
          entry={visibleEntries.find((entry) => entry.date === editedDate)}
          isFinal={isFinal}
          onClose={() => setEditedDate(null)}
        />
      )}
    </PageBody>
  );
}
