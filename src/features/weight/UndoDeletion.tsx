import { fromGrams } from '@wayfellow/core/weight/grams';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { useAccount } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/lib/format';
import { showErrorToast } from '@/store/toastStore';
import { radii, space, usePalette } from '@/theme';
import { enqueueWeighInChange } from './queuedWeighIns';

/** Stays until it is used or dismissed, so that undoing has no time limit. */
export function UndoDeletion({
  entry,
  onClose,
}: {
  entry: DatedWeight;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('weight');
  const palette = usePalette();
  const { queue } = useAccount();
  const message = t('weighIns.deleted', { date: formatDate(entry.date, 'short') });
  useAnnouncement(message);

  function restoreEntry(): void {
    enqueueWeighInChange(queue, { date: entry.date, kg: fromGrams(entry.grams, 'kg') }).then(
      onClose,
      showErrorToast,
    );
  }

  return (
    <Row
      style={{ backgroundColor: palette.fill, borderRadius: radii.capsule, paddingLeft: space.x4 }}
    >
      <Column fills>
        <AppText variant="small">{message}</AppText>
      </Column>
      <Button
        label={t('weighIns.undo')}
        variant="plain"
        tone="private"
        isCompact
        onPress={restoreEntry}
      />
      <IconButton icon="close" label={t('weighIns.dismiss')} isPlain onPress={onClose} />
    </Row>
  );
}
