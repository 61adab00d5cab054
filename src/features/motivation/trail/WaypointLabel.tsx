import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { useUser } from '@/hooks/appContext';
import { formatDistance, formatWaypoint } from '@/lib/format';
import { radii, space, usePalette } from '@/theme';
import { isLabelOnRight, type MapWaypoint } from './mapGeometry';

interface WaypointLabelProps {
  waypoint: MapWaypoint;
  isReached: boolean;
  mapWidth: number;
  rowHeight: number;
}

const MARKER_CLEARANCE = 22;

export function WaypointLabel({
  waypoint,
  isReached,
  mapWidth,
  rowHeight,
}: WaypointLabelProps): ReactElement {
  const { t } = useTranslation('motivation');
  const palette = usePalette();
  const { x, y, distanceM } = waypoint;
  const name = formatWaypoint(waypoint.name);
  const distance = formatDistance(distanceM, useUser().distanceUnits, 0);
  const isOnRight = isLabelOnRight(waypoint, mapWidth);
  const horizontalBounds = isOnRight
    ? { left: x + MARKER_CLEARANCE, right: space.x1 }
    : { left: space.x1, right: mapWidth - x + MARKER_CLEARANCE };

  return (
    <Row
      justify={isOnRight ? 'flex-start' : 'flex-end'}
      style={[styles.bounds, horizontalBounds, { top: y - rowHeight / 2, height: rowHeight }]}
    >
      <Row
        accessible
        role="group"
        aria-label={t(isReached ? 'trail.waypointReached' : 'trail.waypointAhead', {
          name,
          distance,
        })}
        wraps
        style={[styles.label, { backgroundColor: palette.raisedPanel }]}
      >
        <AppText variant="tiny">{name}</AppText>
        <AppText variant="tiny" tone={isReached ? 'accent' : 'textFaint'}>
          {distance}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute' },
  label: {
    flexShrink: 1,
    columnGap: 6,
    borderRadius: radii.small,
    paddingHorizontal: space.x2,
    paddingVertical: space.x1,
  },
});
