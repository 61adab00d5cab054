import type { Goal, Journey } from '@wayfellow/core/contracts/weight';
import { addDays } from '@wayfellow/core/dates';
import { getFinalizationTime, getSeasonStatus } from '@wayfellow/core/seasons';
import { isJourneyDate, toGoalGrams } from '@wayfellow/core/weight/goal';
import { toGrams } from '@wayfellow/core/weight/grams';
import { findLatestMissedDate } from '@wayfellow/core/weight/history';
import { scoreJourney, type JourneyFacts } from '@wayfellow/core/weight/journeyScore';
import { estimateGoalDate } from '@wayfellow/core/weight/trend';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { useUser } from '@/hooks/appContext';
import { useNow } from '@/hooks/useNow';
import { formatDate, formatPoints } from '@/lib/format';
import { JourneyHero } from './JourneyHero';
import { JourneySettings } from './JourneySettings';
import { MedicalDisclaimer } from './MedicalDisclaimer';
import { PointsBreakdown } from './PointsBreakdown';
import { PrivateSection } from './PrivateSection';
import { TrendChart } from './TrendChart';
import { TrendTiles } from './TrendTiles';
import { useJourneyEntries } from './useJourneyEntries';
import { WeighInEditor } from './WeighInEditor';
import { WeighInList } from './WeighInList';
import { formatWeeklyLimit } from './weightLabels';

function toJourneyFacts({ startDate, endDate, weighIns }: Journey, goal: Goal): JourneyFacts {
  return {
    startDate,
    endDate,
    ...toGoalGrams(goal),
    joinedDate: goal.joinedDate,
    forfeitedWeeks: goal.forfeitedWeeks,
    weighIns: weighIns.map(({ kg, ...weighIn }) => ({ ...weighIn, grams: toGrams(kg, 'kg') })),
  };
}

/** The private screen of a member who has a goal. */
export function JourneyOverview({ journey, goal }: { journey: Journey; goal: Goal }): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const { today, startDate, endDate } = journey;
  const isFinal = useNow() >= getFinalizationTime(endDate);
  const status = getSeasonStatus(journey, today);
  const facts = toJourneyFacts(journey, goal);
  const score = scoreJourney(facts, today);
  const lastEndedWeek = score.weeks.filter((week) => week.outcome !== 'open').at(-1);

  const { entries, trend } = useJourneyEntries(journey.weighIns, facts);
  const journeyTrend = trend.filter(({ date }) => isJourneyDate(facts, date));
  const latestEntry = journeyTrend.at(-1);
  const goalDate =
    status === 'active' && score.goalPoints === 0
      ? estimateGoalDate(trend, facts.goalGrams, today)
      : null;
  const missedDate = findLatestMissedDate(trend, status === 'ended' ? endDate : addDays(today, -1));
  const canAddMissedDate = !isFinal && isJourneyDate(facts, missedDate);

  return (
    <WeighInEditor today={today} entries={trend} journey={facts}>
      {(openSheet) => (
        <>
          <JourneyHero journey={journey} goal={facts} latestEntry={latestEntry} />
          {score.goalPoints > 0 && (
            <Callout
              icon="flag"
              tone="private"
              title={t('goalReached.title')}
              message={t('goalReached.message', { points: formatPoints(score.goalPoints) })}
            />
          )}
          {latestEntry && <TrendTiles trend={trend} goalDate={goalDate} today={today} />}
          {!journey.group && (
            <Callout icon="lock-closed" tone="private" message={t('outsideGroup')} />
          )}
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
              <TrendChart trend={journeyTrend} today={today} goalGrams={facts.goalGrams} />
            ) : (
              <Callout
                icon="analytics"
                tone="private"
                message={t(`chart.empty.${status}`, { date: formatDate(startDate, 'long') })}
              />
            )}
          </PrivateSection>
          <PrivateSection title={t('weighIns.title')} index={1}>
            {(entries.length > 0 || canAddMissedDate) && (
              <WeighInList
                entries={entries}
                today={today}
                missedDate={canAddMissedDate ? missedDate : null}
                onEdit={openSheet}
              />
            )}
            <MenuGroup>
              <MenuLink
                icon="scale"
                tone="private"
                label={t('history.title')}
                detail={t('history.linkDetail')}
                onPress={() => router.navigate('/my-weight')}
              />
            </MenuGroup>
          </PrivateSection>
          <PrivateSection title={t('points.title')} index={2}>
            <PointsBreakdown
              score={score}
              finalPoints={journey.finalPoints}
              startDate={startDate}
              joinedDate={goal.joinedDate}
            />
          </PrivateSection>
          <JourneySettings journey={journey} goal={goal} isFinal={isFinal} />
          <MedicalDisclaimer />
        </>
      )}
    </WeighInEditor>
  );
}
