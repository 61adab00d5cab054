import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useAccount } from '@/hooks/appContext';
import type { HealthAccessState } from '@/services/healthSource';
import { showToast } from '@/store/toastStore';
import { openStepSources, useHealthAccess, useManageHealthAccess } from './healthAccess';

const BUTTON_STYLE = { flexGrow: 1 };

/** The state that the banner reports, or null while it is hidden. */
function useBannerAccess(): Exclude<HealthAccessState, 'granted'> | null {
  const access = useHealthAccess();
  const { isLiveOnly } = useStore(useAccount().liveOnly);
  return access === 'granted' || isLiveOnly ? null : access;
}

export function useIsHealthBannerVisible(): boolean {
  return useBannerAccess() !== null;
}

/** Shown on the Groups and Challenges tabs while steps cannot be read. */
export function HealthAccessBanner(): ReactElement | null {
  const { t } = useTranslation('health');
  const access = useBannerAccess();
  const { liveOnly } = useAccount();
  const { manageAccess, isPending } = useManageHealthAccess();
  if (access === null) return null;
  const canConnect = access !== 'unavailable';

  function chooseLiveOnly(): void {
    liveOnly.setState({ isLiveOnly: true });
    if (canConnect) showToast(t('liveOnlyToast'));
  }

  return (
    <Callout
      icon="heart"
      title={t(`banner.${access}.title`)}
      message={t(`banner.${access}.message`)}
    >
      {canConnect && (
        <Button
          label={t(`banner.${access}.action`)}
          onPress={manageAccess}
          isBusy={isPending}
          style={BUTTON_STYLE}
          isCompact
        />
      )}
      {access === 'possiblyDenied' && (
        <Button
          label={t('sources.title')}
          variant="tinted"
          onPress={openStepSources}
          style={BUTTON_STYLE}
          isCompact
        />
      )}
      <Button
        label={t('liveOnly')}
        variant={canConnect ? 'plain' : 'filled'}
        onPress={chooseLiveOnly}
        style={BUTTON_STYLE}
        isCompact
      />
    </Callout>
  );
}
