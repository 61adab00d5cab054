import type { Improvement } from '@wayfellow/core/contracts/motivation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Rosette } from '@/components/Rosette';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatOwnSteps, formatSteps } from '@/lib/format';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, space } from '@/theme';
import { CheerButton } from '../CheerButton';

export function ImprovementRow({
  groupId,
  row,
}: {
  groupId: string;
  row: Improvement;
}): ReactElement {
  const { t } = useTranslation(['motivation', 'common']);
  const { rank, userId, displayName } = row;
  const isViewer = useUser().id === userId;
  const name = isViewer ? t('common:you') : displayName;
  const figures = {
    value: formatCount(row.gainPercent),
    from: formatCount(row.baselineSteps),
    to: formatCount(row.averageSteps),
  };
  const steps = isViewer ? formatOwnSteps(row.averageSteps) : formatSteps(row.averageSteps);
  return (
    <Row gap={space.x1}>
      <Row
        accessible
        role="group"
        aria-label={t('improved.row', { rank, name, steps, ...figures })}
        fills
        gap={space.x3}
      >
        <Avatar id={userId} name={displayName} />
        <Column fills>
          <Row gap={space.x2}>
            <Column fills>
              <AppText variant="smallStrong" numberOfLines={2}>
                {name}
              </AppText>
            </Column>
            <AppText
              variant={rank === 1 ? 'figureSmall' : 'bodyStrong'}
              tone="done"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('gain', figures)}
            </AppText>
          </Row>
          <AppText variant="note" tone="textMuted">
            {t('improved.change', figures)}
          </AppText>
        </Column>
      </Row>
      <Column align="center" style={{ width: MIN_TOUCH_SIZE }}>
        {isViewer && <Rosette icon="trending-up" tone="done" size={34} />}
        <CheerButton groupId={groupId} userId={userId} displayName={displayName} />
      </Column>
    </Row>
  );
}
