import type { SeasonType, Standing } from '@wayfellow/core/contracts/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { StandingRow } from '@/components/StandingRow';
import { useAccount } from '@/hooks/appContext';
import { space } from '@/theme';

interface StandingListProps {
  type: SeasonType;
  rows: readonly Standing[];
}

/** Ranked rows for the inside of a Panel. */
export function StandingList({ type, rows }: StandingListProps): ReactElement {
  const { t } = useTranslation('seasons');
  const { userId } = useAccount();
  return (
    <>
      {rows.length === 0 ? (
        <AppText variant="smallStrong">{t('standings.nobody')}</AppText>
      ) : (
        <Column style={{ marginHorizontal: -space.x2 }}>
          {rows.map((row) => (
            <StandingRow key={row.userId} row={row} isViewer={row.userId === userId} />
          ))}
        </Column>
      )}
      {type === 'weight_journey' && (
        <Row gap={space.x2}>
          <Icon name="lock-closed" tone="private" size={14} />
          <AppText variant="note" tone="textMuted" style={{ flexShrink: 1 }}>
            {t('standings.pointsOnly')}
          </AppText>
        </Row>
      )}
    </>
  );
}
