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
import { connectHealthStore } from '@/hooks/useHealthSync';
import { space } from '@/theme';
import { StepPage } from './StepPage';

const TILE_SIZE = 80;

/** Any answer leads on to Home, where a banner explains missing access. */
export function HealthPermissionStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { healthSync } = useAccount();
  const accessRequest = useMutation({ mutationFn: () => connectHealthStore(healthSync) });

  const footer = (
    <>
      <ErrorCallout error={accessRequest.error} />
      <Button
        label={t('health.allow')}
        isBusy={accessRequest.isPending}
        onPress={() => accessRequest.mutate()}
      />
      <Button
        label={t('health.skip')}
        variant="plain"
        isCompact
        onPress={() => healthSync.settings.setState({ consent: 'declined' })}
      />
    </>
  );

  return (
    <StepPage
      step="health"
      eyebrow={t('health.eyebrow')}
      title={t('health.title')}
      intro={t('health.intro')}
      footer={footer}
    >
      <Row aria-hidden justify="center" gap={space.x4} style={{ paddingVertical: space.x5 }}>
        <IconTile name="heart" tone="danger" size={TILE_SIZE} />
        <Icon name="arrow-forward" tone="textFaint" size={24} />
        <BrandMark size={TILE_SIZE} />
      </Row>
      <MenuGroup>
        <MenuRow icon="footsteps" label={t('health.readsTitle')} detail={t('health.reads')} />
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
