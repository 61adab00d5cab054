import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Row } from '@/components/Flex';
import { Icon, IconTile } from '@/components/Icon';
import { MenuGroup, MenuRow } from '@/components/Menu';
import { useAccount } from '@/hooks/appContext';
import { connectHealthStore, HEALTH_PLATFORM } from '@/hooks/useHealthSync';
import { space } from '@/theme';
import { StepPage } from './StepPage';
import { useCanSkipHealth } from './useCanSkipHealth';

const TILE_SIZE = 56;

/** Any answer leads on to Home, where a banner explains missing access. */
export function HealthPermissionStep(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'health']);
  const { healthSync } = useAccount();
  const accessRequest = useMutation({ mutationFn: () => connectHealthStore(healthSync) });
  const canSkip = useCanSkipHealth() || accessRequest.isError;

  const footer = (
    <>
      <ErrorCallout error={accessRequest.error} />
      <Button
        label={t('common:actions.continue')}
        isBusy={accessRequest.isPending}
        onPress={() => accessRequest.mutate()}
      />
      {canSkip && (
        <Button
          label={t('health.skip')}
          variant="plain"
          isCompact
          onPress={() => healthSync.settings.setState({ consent: 'declined' })}
        />
      )}
    </>
  );

  return (
    <StepPage
      step="health"
      eyebrow={t('health.eyebrow')}
      title={t('health.title')}
      intro={t(`health.intro.${HEALTH_PLATFORM}`)}
      footer={footer}
    >
      <Row aria-hidden justify="center" gap={space.x4} style={{ paddingBottom: space.x2 }}>
        <IconTile name="heart" tone="danger" size={TILE_SIZE} />
        <Icon name="arrow-forward" tone="textFaint" size={24} />
        <BrandMark size={TILE_SIZE} />
      </Row>
      <MenuGroup>
        <MenuRow icon="footsteps" label={t('health.readsTitle')} detail={t('health.reads')} />
        <MenuRow
          icon="sync"
          tone="done"
          label={t(`health:syncTiming.${HEALTH_PLATFORM}.title`)}
          detail={t(`health:syncTiming.${HEALTH_PLATFORM}.message`)}
        />
        <MenuRow
          icon="people"
          tone="distance"
          label={t('health.groupsTitle')}
          detail={t('health.groups')}
        />
        <MenuRow
          icon="shield-checkmark"
          tone="private"
          label={t('health.adsTitle')}
          detail={t('health.ads')}
        />
      </MenuGroup>
    </StepPage>
  );
}
