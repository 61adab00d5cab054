import type { Group } from '@wayfellow/core/contracts/groups';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { useGroup, useGroups } from '@/hooks/queries';

interface GroupGuardProps {
  /** Defaults to the route's. */
  groupId?: string;
  /** Renders the whole screen. */
  children(group: Group): ReactElement;
}

/** Resolves the route's `groupId`, and replaces the screen while the viewer has no such group. */
export function GroupGuard({ groupId, children }: GroupGuardProps): ReactElement {
  const { t } = useTranslation('groups');
  const params = useLocalSearchParams<{ groupId: string }>();
  const groupsQuery = useGroups();
  const group = useGroup(groupId ?? params.groupId);

  if (group) return children(group);
  return (
    <Page title={t('gone.header')}>
      <QueryView query={groupsQuery}>
        {() => (
          <EmptyState icon="trail-sign" title={t('gone.title')} message={t('gone.message')}>
            <Button label={t('gone.action')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </QueryView>
    </Page>
  );
}
