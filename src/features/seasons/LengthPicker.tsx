import { MAX_SEASON_WEEKS, MIN_SEASON_WEEKS } from '@wayfellow/core/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { space } from '@/theme';

export function LengthPicker({
  weeks,
  onChange,
}: {
  weeks: number;
  onChange(weeks: number): void;
}): ReactElement {
  const { t } = useTranslation('seasons');
  return (
    <Row gap={space.x2}>
      <Column fills>
        <AppText variant="noteStrong" tone="textMuted">
          {t('create.length')}
        </AppText>
        <AppText variant="figureSmall" aria-live="polite">
          {t('weeks', { count: weeks })}
        </AppText>
      </Column>
      <IconButton
        icon="remove"
        label={t('create.shorter')}
        isDisabled={weeks === MIN_SEASON_WEEKS}
        onPress={() => onChange(weeks - 1)}
      />
      <IconButton
        icon="add"
        label={t('create.longer')}
        isDisabled={weeks === MAX_SEASON_WEEKS}
        onPress={() => onChange(weeks + 1)}
      />
    </Row>
  );
}
