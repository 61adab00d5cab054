import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { getPaceMsPerMetre } from '@wayfellow/core/live/sessionFigures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '@/components/FigureTile';
import { Row } from '@/components/Flex';
import { useUser } from '@/hooks/appContext';
import { formatDistance } from '@/lib/format';
import { space } from '@/theme';
import { formatDuration } from './formatDuration';

interface DistanceTilesProps {
  distanceM: number;
  /** The part of `distanceM` that the pace leaves out. */
  estimatedDistanceM?: number;
  durationMs: number;
}

/** Distance and average pace, in the member's units. */
export function DistanceTiles({
  distanceM,
  estimatedDistanceM = 0,
  durationMs,
}: DistanceTilesProps): ReactElement {
  const { t } = useTranslation('liveSession');
  const { distanceUnits } = useUser();
  const paceMsPerMetre = getPaceMsPerMetre(durationMs, distanceM - estimatedDistanceM);
  return (
    <Row gap={space.x3} align="stretch">
      <FigureTile
        icon="navigate"
        tone="distance"
        label={t('figures.distance')}
        figure={formatDistance(distanceM, distanceUnits, 2)}
      />
      <FigureTile
        icon="speedometer"
        tone="distance"
        label={t(`figures.pace.${distanceUnits}`)}
        figure={
          paceMsPerMetre === null
            ? t('figures.unmeasured')
            : formatDuration(paceMsPerMetre * getMetresPerDistanceUnit(distanceUnits))
        }
      />
    </Row>
  );
}
