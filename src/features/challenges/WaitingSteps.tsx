import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { useHealthState } from '@/hooks/useHealthSync';
import { formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';

/** Today's steps in the health store beyond `verifiedSteps`, while a sync cannot deliver them. */
export function WaitingSteps({ verifiedSteps }: { verifiedSteps: number }): ReactElement | null {
  const { t } = useTranslation('challenges');
  const phoneSteps = useHealthState(({ status, activity }) =>
    status === 'failed' ? (activity?.todaySteps ?? 0) : 0,
  );
  if (phoneSteps <= verifiedSteps) return null;

  return (
    <Row gap={space.x2} justify="center">
      <Icon name="time-outline" tone="textMuted" size={16} />
      <AppText variant="smallStrong" style={{ flexShrink: 1 }}>
        {t('sync.waiting', { steps: formatOwnSteps(phoneSteps - verifiedSteps) })}
      </AppText>
    </Row>
  );
}
