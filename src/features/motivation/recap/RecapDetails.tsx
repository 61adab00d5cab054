import type { Recap } from '@wayfellow/core/contracts/motivation';
import { addDays, getWeekEnd } from '@wayfellow/core/dates';
import { listPassedWaypoints } from '@wayfellow/core/motivation/trailProgress';
import { getFinalizationTime } from '@wayfellow/core/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { ComparisonBars } from '@/components/ComparisonBars';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatDate, formatDistance, toLocalDate, formatWaypoint } from '@/lib/format';
import { space } from '@/theme';
import { describeTrailPosition, describeWeekChange, formatWeek } from '../summaries';
import { PanoramaCard } from '../trail/PanoramaCard';
import { AwardList } from './AwardList';
import { OwnWeek } from './OwnWeek';

function TrailMovementCard({ trailKey, fromM, toM }: Recap['trails'][number]): ReactElement {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const passedWaypoints = listPassedWaypoints(trailKey, fromM, toM);
  return (
    <PanoramaCard
      trailKey={trailKey}
      title={t('recap.trailDistance', {
        distance: formatDistance(toM - fromM, distanceUnits),
        name: t(`trails.${trailKey}.name`),
      })}
      detail={describeTrailPosition(trailKey, toM, distanceUnits)}
    >
      {passedWaypoints.length > 0 && (
        <Row gap={6} wraps>
          {passedWaypoints.map(({ name }) => (
            <Tag key={name} icon="checkmark" tone="distance" label={formatWaypoint(name)} />
          ))}
        </Row>
      )}
    </PanoramaCard>
  );
}

export function RecapDetails({ recap }: { recap: Recap }): ReactElement {
  const { t } = useTranslation('motivation');
  const { weekStart, awards, trails, viewer } = recap;
  const finalDate = toLocalDate(getFinalizationTime(getWeekEnd(weekStart)));
  return (
    <>
      <HeroCard>
        <Column>
          <AppText variant="eyebrow" tone="onAccent">
            {t('recap.total')}
          </AppText>
          <AppText variant="figureLarge" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
            {formatCount(recap.steps)}
          </AppText>
          <AppText variant="smallStrong" tone="onAccent">
            {describeWeekChange(recap)}
          </AppText>
        </Column>
        {recap.previousSteps > 0 && (
          <ComparisonBars
            bars={[
              { label: formatWeek(weekStart), value: recap.steps },
              { label: formatWeek(addDays(weekStart, -7)), value: recap.previousSteps },
            ]}
            formatValue={formatCount}
          />
        )}
      </HeroCard>
      {recap.isProvisional && (
        <Callout
          icon="hourglass"
          message={t('recap.provisional', { date: formatDate(finalDate, 'long') })}
        />
      )}
      {Object.values(awards).some(Boolean) && (
        <Section title={t('recap.standouts')} index={1}>
          <Panel style={{ gap: space.x4 }}>
            <AwardList awards={awards} />
          </Panel>
        </Section>
      )}
      {trails.length > 0 && (
        <Section title={t('recap.onTrail')} index={2}>
          {trails.map((movement, index) => (
            <TrailMovementCard key={index} {...movement} />
          ))}
        </Section>
      )}
      {viewer && <OwnWeek week={viewer} />}
    </>
  );
}
