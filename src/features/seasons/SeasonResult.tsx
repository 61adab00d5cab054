import type { Standings } from '@wayfellow/core/contracts/seasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Podium } from '@/components/Podium';
import { Tag } from '@/components/Tag';
import { describeFinalization } from '@/lib/seasonLabels';
import { space } from '@/theme';

/** An ended season's podium, marked provisional or final. */
export function SeasonResult({
  standings: { season, rows },
}: {
  standings: Standings;
}): ReactElement {
  const { t } = useTranslation('seasons');
  const scoringRows = rows.filter((row) => row.points > 0);
  return (
    <Column gap={space.x3}>
      <Row justify="center">
        {season.isFinal ? (
          <Tag label={t('final')} icon="checkmark-circle" tone="done" />
        ) : (
          <Tag label={t('provisional')} icon="hourglass" />
        )}
      </Row>
      {scoringRows.length > 0 ? (
        <Podium rows={scoringRows} />
      ) : (
        <AppText variant="small" tone="textMuted" isCentered>
          {t('standings.noPoints')}
        </AppText>
      )}
      {!season.isFinal && (
        <AppText variant="note" tone="textMuted" isCentered>
          {describeFinalization(season)}
        </AppText>
      )}
    </Column>
  );
}
