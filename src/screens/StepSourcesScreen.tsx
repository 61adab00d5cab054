import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { MenuGroup } from '@/components/Menu';
import { Page } from '@/components/Page';
import { SyncStatus } from '@/features/challenges/SyncStatus';
import { useHealthAccess, useManageHealthAccess } from '@/features/health/healthAccess';
import { HealthAccessRow } from '@/features/health/HealthAccessRow';
import { SourceActivityCard } from '@/features/health/SourceActivityCard';
import { TrackerGuides } from '@/features/health/TrackerGuides';
import { HEALTH_PLATFORM, useHealthState } from '@/hooks/useHealthSync';

export function StepSourcesScreen(): ReactElement {
  const { t } = useTranslation(['health', 'trackers']);
  const { manageAccess } = useManageHealthAccess();
  const access = useHealthAccess();
  const activity = useHealthState((state) => state.activity);
  const missingPermissions = useHealthState((state) => state.missingPermissions);

  return (
    <Page title={t('sources.screenTitle')} subtitle={t('sources.title')}>
      {access !== 'granted' && (
        <MenuGroup>
          <HealthAccessRow />
        </MenuGroup>
      )}
      {activity && <SourceActivityCard activity={activity} />}
      <SyncStatus />
      {HEALTH_PLATFORM === 'ios' && (
        <Callout
          icon="sync"
          title={t('syncTiming.ios.title')}
          message={t('syncTiming.ios.message')}
        />
      )}
      {missingPermissions.map((permission) => (
        <Callout
          key={permission}
          icon="information-circle"
          title={t(`missingPermissions.${permission}.title`)}
          message={t(`missingPermissions.${permission}.message`)}
        >
          <Button label={t('trackers:openStore.android')} isCompact onPress={manageAccess} />
        </Callout>
      ))}
      <TrackerGuides />
    </Page>
  );
}
