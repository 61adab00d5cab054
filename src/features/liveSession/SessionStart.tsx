import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/Icon';
import { NoGroupState } from '@/components/NoGroupState';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { useGroups } from '@/hooks/queries';
import { useIncludesPushes } from '@/hooks/useHealthSync';
import { useLiveSessionState, useQueuedWalks, useSessionController } from '@/hooks/useLiveSession';
import { showErrorToast } from '@/store/toastStore';
import { space } from '@/theme';
import { MotionAccessCallout } from './AccessCallouts';
import { QueuedWalkCallout } from './QueuedWalkCallout';

const EXPLANATIONS = [
  { name: 'motion', icon: 'footsteps', tone: 'accent' },
  { name: 'location', icon: 'navigate', tone: 'distance' },
  { name: 'lock', icon: 'phone-portrait', tone: 'textMuted' },
] as const;

/** Says what the system's prompts are for, before Start shows them. */
export function SessionStart(): ReactElement {
  const { t } = useTranslation(['liveSession', 'trackers']);
  const includesPushes = useIncludesPushes();
  const controller = useSessionController();
  const isRestored = useLiveSessionState((state) => state.isRestored);
  const queuedWalks = useQueuedWalks();
  const hasNoGroup = useGroups().data?.length === 0;
  const startMutation = useMutation({ mutationFn: controller.start, onError: showErrorToast });
  const queuedCallouts = queuedWalks.map((write) => (
    <QueuedWalkCallout key={write.id} write={write} showsWalk canCancel />
  ));

  if (hasNoGroup) {
    return (
      <Page title={t('title')}>
        {queuedCallouts}
        <NoGroupState title={t('noGroup.title')} message={t('noGroup.message')} />
      </Page>
    );
  }
  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('ready.start')}
          icon="play"
          isBusy={startMutation.isPending || !isRestored}
          onPress={() => startMutation.mutate()}
        />
      }
    >
      <MotionAccessCallout />
      {includesPushes && (
        <Callout
          icon="accessibility"
          title={t('trackers:pushes.liveTitle')}
          message={t('trackers:pushes.liveMessage')}
        />
      )}
      {queuedCallouts}
      <HeroCard>
        <IconTile name="walk" tone="onAccent" size={64} />
        <Column gap={space.x1} style={{ marginTop: space.x6 }}>
          <AppText variant="title" tone="onAccent" role="heading">
            {t('ready.title')}
          </AppText>
          <AppText tone="onAccent">{t('ready.message')}</AppText>
        </Column>
      </HeroCard>
      <Panel style={{ gap: space.x4 }}>
        {EXPLANATIONS.map(({ name, icon, tone }) => (
          <Row key={name} gap={space.x3} align="flex-start">
            <IconTile name={icon} tone={tone} />
            <Column fills gap={2}>
              <AppText variant="smallStrong">{t(`ready.${name}Title`)}</AppText>
              <AppText variant="small" tone="textMuted">
                {t(`ready.${name}Message`)}
              </AppText>
            </Column>
          </Row>
        ))}
      </Panel>
    </Page>
  );
}
