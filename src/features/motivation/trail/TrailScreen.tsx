import type { Group } from '@wayfellow/core/contracts/groups';
import type { Trail } from '@wayfellow/core/contracts/motivation';
import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import { MAX_TRAIL_STEPS_PER_DAY, METRES_PER_STEP } from '@wayfellow/core/motivation/trailProgress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { formatCount, formatDate, formatDecimal } from '@/lib/format';
import { useTrailState } from '../queries';
import { StartTrailSheet } from './StartTrailSheet';
import { TrailHero } from './TrailHero';
import { TrailMap } from './TrailMap';
import { TrailPicker } from './TrailPicker';
import { TrailShares } from './TrailShares';

interface TrailDetailsProps {
  trail: Trail;
  isOwner: boolean;
  onOpenPicker(): void;
}

function TrailDetails({ trail, isOwner, onOpenPicker }: TrailDetailsProps): ReactElement {
  const { t } = useTranslation('motivation');
  const isFinished = trail.finishedDate !== null;
  return (
    <>
      <TrailHero trail={trail} />
      {isOwner && isFinished && (
        <Button label={t('trail.chooseNext')} icon="trail-sign" onPress={onOpenPicker} />
      )}
      <Section index={1}>
        <TrailMap trailKey={trail.trailKey} walkedM={trail.walkedM} />
        <AppText variant="note" tone="inkSoft" isCentered>
          {t('trail.rules', {
            date: formatDate(trail.startDate, 'short'),
            stride: formatDecimal(METRES_PER_STEP, 2),
            limit: formatCount(MAX_TRAIL_STEPS_PER_DAY),
          })}
        </AppText>
      </Section>
      <TrailShares trail={trail} />
      {isOwner && !isFinished && (
        <Button label={t('trail.change')} variant="plain" onPress={onOpenPicker} />
      )}
    </>
  );
}

function TrailPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('motivation');
  const trailQuery = useTrailState(group.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedTrailKey, setPickedTrailKey] = useState<TrailKey>();
  const isOwner = group.role === 'owner';
  const visibleTrail = isPickerOpen ? null : trailQuery.data?.trail;
  const fallbackTitle = t(isOwner && visibleTrail === null ? 'picker.title' : 'trail.title');
  const closePicker = (): void => setIsPickerOpen(false);

  return (
    <>
      <Page
        // A new key resets the scroll position between the picker and a trail.
        key={visibleTrail?.trailKey}
        title={visibleTrail ? t(`trails.${visibleTrail.trailKey}.name`) : fallbackTitle}
        subtitle={group.name}
        onBack={isPickerOpen ? closePicker : undefined}
      >
        <QueryView query={trailQuery}>
          {(state) =>
            visibleTrail ? (
              <TrailDetails
                trail={visibleTrail}
                isOwner={isOwner}
                onOpenPicker={() => setIsPickerOpen(true)}
              />
            ) : (
              <TrailPicker state={state} onPick={isOwner ? setPickedTrailKey : undefined} />
            )
          }
        </QueryView>
      </Page>
      {pickedTrailKey && (
        <StartTrailSheet
          groupId={group.id}
          trailKey={pickedTrailKey}
          onStarted={closePicker}
          onClose={() => setPickedTrailKey(undefined)}
        />
      )}
    </>
  );
}

export function TrailScreen(): ReactElement {
  return <GroupGuard>{(group) => <TrailPage group={group} />}</GroupGuard>;
}
