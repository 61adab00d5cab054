import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useServices } from '@/hooks/appContext';
import { useLiveSessionState, useSessionController } from '@/hooks/useLiveSession';
import { showErrorToast } from '@/store/toastStore';

function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation('liveSession');
  const { liveSensors } = useServices();
  return (
    <Button
      label={t('openSettings')}
      isCompact
      onPress={() => liveSensors.openSettings().catch(showErrorToast)}
    />
  );
}

export function MotionAccessCallout(): ReactElement | null {
  const { t } = useTranslation('liveSession');
  const access = useLiveSessionState((state) => state.motionAccess);
  if (access === null || access === 'granted') return null;
  return (
    <Callout
      icon="footsteps"
      tone="danger"
      title={t(`motion.${access}.title`)}
      message={t(`motion.${access}.message`)}
    >
      {access === 'denied' && <OpenSettingsButton />}
    </Callout>
  );
}

export function LocationAccessCallout(): ReactElement | null {
  const { t } = useTranslation(['liveSession', 'common']);
  const controller = useSessionController();
  const access = useLiveSessionState((state) => state.locationAccess);
  if (access === null || access === 'granted') return null;
  return (
    <Callout icon="navigate" title={t('location.title')} message={t(`location.${access}`)}>
      {access === 'denied' || access === 'approximate' ? (
        <OpenSettingsButton />
      ) : (
        <Button
          label={t('common:actions.tryAgain')}
          isCompact
          onPress={() => controller.refreshAccess().catch(showErrorToast)}
        />
      )}
    </Callout>
  );
}
