import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink, MenuSwitch } from '@/components/Menu';
import { useAccount } from '@/hooks/appContext';
import { connectHealthStore, useIncludesPushes } from '@/hooks/useHealthSync';
import { showErrorToast } from '@/store/toastStore';
import { openStepSources } from './healthAccess';
import { HealthAccessRow } from './HealthAccessRow';

export function HealthSettingsMenu(): ReactElement {
  const { t } = useTranslation(['health', 'trackers']);
  const { healthSync } = useAccount();
  const includesPushes = useIncludesPushes();

  function setIncludesPushes(isOn: boolean): void {
    if (isOn) connectHealthStore(healthSync, { includesPushes: true }).catch(showErrorToast);
    else healthSync.settings.setState({ includesPushes: false });
  }

  return (
    <MenuGroup>
      <HealthAccessRow />
      <MenuLink
        icon="watch"
        tone="distance"
        label={t('sources.title')}
        detail={t('sources.detail')}
        onPress={openStepSources}
      />
      <MenuSwitch
        icon="accessibility"
        label={t('trackers:pushes.label')}
        detail={t('trackers:pushes.detail')}
        isOn={includesPushes}
        onChange={setIncludesPushes}
      />
    </MenuGroup>
  );
}
