import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { useAccount, useServices } from '@/hooks/appContext';
import { checkHealthStore, HEALTH_PLATFORM } from '@/hooks/useHealthSync';
import { formatCount } from '@/lib/format';
import { showErrorToast } from '@/store/toastStore';
import { space } from '@/theme';
import { useHealthAccess } from './healthAccess';
import { HealthAccessRow } from './HealthAccessRow';

const TRACKER_ICONS = {
  phone: 'phone-portrait',
  appleWatch: 'watch',
  samsung: 'watch',
  fitbit: 'watch',
  garmin: 'watch',
  other: 'fitness',
} satisfies Record<string, IconName>;

type Tracker = keyof typeof TRACKER_ICONS;

function GuideSheet({ tracker, onClose }: { tracker: Tracker; onClose(): void }): ReactElement {
  const { t } = useTranslation('trackers');
  const { health } = useServices();
  const { healthSync } = useAccount();
  const access = useHealthAccess();
  const instructions = [
    ...t(`guides.${HEALTH_PLATFORM}.${tracker}`, { returnObjects: true }),
    t('lastInstruction'),
  ];
  const check = useMutation({
    mutationFn: () => checkHealthStore(healthSync),
    onSuccess() {
      if (healthSync.store.getState().access === 'granted') onClose();
    },
  });

  return (
    <Sheet title={t(`names.${tracker}`)} onClose={onClose}>
      {instructions.map((instruction, index) => (
        <Row key={instruction} accessible gap={space.x2} align="flex-start">
          <Column align="center" style={{ minWidth: space.x8 }}>
            <Tag label={formatCount(index + 1)} tone="accent" />
          </Column>
          <Column fills>
            <AppText variant="small">{instruction}</AppText>
          </Column>
        </Row>
      ))}
      {access !== 'granted' && (
        <MenuGroup>
          <HealthAccessRow />
        </MenuGroup>
      )}
      <Button label={t('checkAgain')} isBusy={check.isPending} onPress={() => check.mutate()} />
      <Button
        label={t(`openStore.${HEALTH_PLATFORM}`)}
        variant="plain"
        isCompact
        onPress={() => health.openSettings().catch(showErrorToast)}
      />
    </Sheet>
  );
}

/** Each kind of tracker, with the instructions that link it to the phone's health store. */
export function TrackerGuides(): ReactElement {
  const { t } = useTranslation('trackers');
  const [selectedTracker, setSelectedTracker] = useState<Tracker | null>(null);

  return (
    <Section index={1} title={t('chooseTitle')}>
      <MenuGroup>
        {(Object.keys(TRACKER_ICONS) as Tracker[]).map((tracker) => (
          <MenuLink
            key={tracker}
            icon={TRACKER_ICONS[tracker]}
            label={t(`names.${tracker}`)}
            onPress={() => setSelectedTracker(tracker)}
          />
        ))}
      </MenuGroup>
      {selectedTracker && (
        <GuideSheet tracker={selectedTracker} onClose={() => setSelectedTracker(null)} />
      )}
    </Section>
  );
}
