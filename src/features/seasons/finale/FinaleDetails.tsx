import type { Standings } from '@wayfellow/core/contracts/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { AwardRow } from '@/components/AwardRow';
import { Row } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatDistance, formatGroupSteps, formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';
import { listSeasonAwards } from './listSeasonAwards';

/** An ended championship's totals and awards. Renders nothing for any other season. */
export function FinaleDetails({ standings }: { standings: Standings }): ReactElement | null {
  const { t } = useTranslation('finale');
  const { id: viewerId, distanceUnits } = useUser();
  const { finale, rows } = standings;
  if (!finale || finale.steps === 0) return null;
  const { steps, distanceM, completedDayCount } = finale;
  const isSolo = rows.length === 1 && rows[0]?.userId === viewerId;
  const titleKey = isSolo ? 'soloTitle' : 'title';

  return (
    <>
      <Section title={t(`totals.${titleKey}`)} index={1}>
        <Panel>
          <AppText variant="figure">
            {isSolo ? formatOwnSteps(steps) : formatGroupSteps(steps)}
          </AppText>
          <Row gap={space.x2} wraps>
            <Tag icon="map" tone="distance" label={formatDistance(distanceM, distanceUnits, 0)} />
            {completedDayCount > 0 && (
              <Tag
                icon="checkmark-circle"
                tone="done"
                label={t('totals.completedDays', {
                  count: completedDayCount,
                  value: formatCount(completedDayCount),
                })}
              />
            )}
          </Row>
        </Panel>
      </Section>
      <Section title={t(`awards.${titleKey}`)} index={2}>
        <Panel style={{ gap: space.x4 }}>
          {listSeasonAwards(finale, viewerId).map((award) => (
            <AwardRow key={award.title} {...award} />
          ))}
        </Panel>
      </Section>
    </>
  );
}
