import type { Group } from '@wayfellow/core/contracts/groups';
import type { Trail } from '@wayfellow/core/contracts/motivation';
import { METRES_PER_STEP } from '@wayfellow/core/evidence/sample';
import { MAX_TRAIL_STEPS_PER_DAY } from '@wayfellow/core/motivation/trailProgress';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { TrailHero } from '@/features/motivation/trail/TrailHero';
import { TrailMap } from '@/features/motivation/trail/TrailMap';
import { TrailPicker } from '@/features/motivation/trail/TrailPicker';
import { TrailShares } from '@/features/motivation/trail/TrailShares';
import { useTrailState } from '@/hooks/queries';
import { formatCount, formatDate, formatDecimal } from '@/lib/format';

function TrailDetails({ group, trail }: { group: Group; trail: Trail }): ReactElement {
  const { t } = useTranslation('motivation');
  const isOwner = group.role === 'owner';
  const isFinished = trail.finishedDate !== null;
  const openPicker = (): void => router.navigate(`/group/${group.id}/choose-trail`);
  return (
    <>
      <TrailHero trail={trail} />
      {isOwner && isFinished && (
        <Button label={t('trail.chooseNext')} icon="trail-sign" onPress={openPicker} />
      )}
      {!isOwner && isFinished && <Callout icon="trail-sign" message={t('trail.awaitingNext')} />}
      <Section index={1}>
        <TrailMap trailKey={trail.trailKey} walkedM={trail.walkedM} />
        <AppText variant="note" tone="textMuted" isCentered>
          {t('trail.rules', {
            date: formatDate(trail.startDate, 'short'),
            stride: formatDecimal(METRES_PER_STEP, 2),
            limit: formatCount(MAX_TRAIL_STEPS_PER_DAY),
          })}
        </AppText>
      </Section>
      <TrailShares trail={trail} />
      {isOwner && !isFinished && (
        <Button label={t('trail.change')} variant="plain" onPress={openPicker} />
      )}
    </>
  );
}

function TrailPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('motivation');
  const trailQuery = useTrailState(group.id);
  const trailKey = trailQuery.data?.trail?.trailKey;
  const title = trailKey ? t(`trails.${trailKey}.name`) : t('trail.title');
  return (
    // A new key resets the scroll position when another trail starts.
    <Page key={trailKey} title={title} subtitle={group.name}>
      <QueryView query={trailQuery}>
        {(state) =>
          state.trail ? (
            <TrailDetails group={group} trail={state.trail} />
          ) : (
            <TrailPicker group={group} state={state} />
          )
        }
      </QueryView>
    </Page>
  );
}

export function TrailScreen(): ReactElement {
  return <GroupGuard>{(group) => <TrailPage group={group} />}</GroupGuard>;
}
