import type { Group } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { TrailPicker } from '@/features/motivation/trail/TrailPicker';
import { useTrailState } from '@/hooks/queries';

function ChooseTrailPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('motivation');
  const trailQuery = useTrailState(group.id);
  const returnToTrail = (): void => router.dismissTo(`/group/${group.id}/trail`);
  return (
    <Page title={t('picker.title')} subtitle={group.name}>
      <QueryView query={trailQuery}>
        {(state) => <TrailPicker group={group} state={state} onStarted={returnToTrail} />}
      </QueryView>
    </Page>
  );
}

export function ChooseTrailScreen(): ReactElement {
  return <GroupGuard>{(group) => <ChooseTrailPage group={group} />}</GroupGuard>;
}
