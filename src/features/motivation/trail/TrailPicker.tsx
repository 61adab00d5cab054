import type { Group } from '@wayfellow/core/contracts/groups';
import type { TrailState } from '@wayfellow/core/contracts/motivation';
import {
  getTrailLengthM,
  TRAIL_KEYS,
  type TrailKey,
} from '@wayfellow/core/motivation/trailCatalog';
import { estimateDayCount } from '@wayfellow/core/motivation/trailProgress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { formatDistance } from '@/lib/format';
import { PanoramaCard } from './PanoramaCard';
import { StartTrailSheet } from './StartTrailSheet';

const MAX_DURATION_IN_DAYS = 20;

function DurationTag({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation('motivation');
  const label =
    dayCount <= MAX_DURATION_IN_DAYS
      ? t('picker.days', { count: dayCount })
      : t('picker.weeks', { count: Math.round(dayCount / 7) });
  return (
    <Row>
      <Tag icon="time" tone="distance" label={label} />
    </Row>
  );
}

interface TrailPickerProps {
  group: Group;
  state: TrailState;
  onStarted?(): void;
}

/** The owner picks a trail; other members can only browse. */
export function TrailPicker({
  group,
  state: { trail, dailyPaceM },
  onStarted,
}: TrailPickerProps): ReactElement {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const [pickedTrailKey, setPickedTrailKey] = useState<TrailKey>();
  const isOwner = group.role === 'owner';
  const activeTrailKey = trail?.finishedDate === null ? trail.trailKey : undefined;
  return (
    <>
      <AppText tone="textMuted">{t(isOwner ? 'trail.ownerPrompt' : 'trail.memberPrompt')}</AppText>
      {TRAIL_KEYS.filter((trailKey) => trailKey !== activeTrailKey).map((trailKey, index) => {
        const lengthM = getTrailLengthM(trailKey);
        const dayCount = estimateDayCount(lengthM, dailyPaceM);
        return (
          <Section key={trailKey} index={index}>
            <PanoramaCard
              trailKey={trailKey}
              title={t(`trails.${trailKey}.name`)}
              detail={t('picker.facts', {
                region: t(`trails.${trailKey}.region`),
                distance: formatDistance(lengthM, distanceUnits, 0),
              })}
              onPress={isOwner ? () => setPickedTrailKey(trailKey) : undefined}
            >
              {dayCount !== null && <DurationTag dayCount={dayCount} />}
            </PanoramaCard>
          </Section>
        );
      })}
      <AppText variant="note" tone="textMuted" isCentered>
        {t('picker.rounded')}
      </AppText>
      {pickedTrailKey && (
        <StartTrailSheet
          groupId={group.id}
          trailKey={pickedTrailKey}
          onStarted={onStarted}
          onClose={() => setPickedTrailKey(undefined)}
        />
      )}
    </>
  );
}
