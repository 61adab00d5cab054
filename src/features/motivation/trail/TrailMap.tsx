import { listWaypoints, type TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { TRAIL_SCENERY } from '@/data/trailScenery';
import { radii, usePalette } from '@/theme';
import { GroupMarker } from './GroupMarker';
import { layOutSlopes, layOutSprites, layOutWaypoints, tracePath, type Point } from './mapGeometry';
import { Panorama, SceneryLayer, useSceneryColors } from './Scenery';
import { WaypointLabel } from './WaypointLabel';

const ROW_HEIGHT = 58;

function formatPolylinePoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** The path winds from the start, at the bottom, up to the landscape at the trail's end. */
export function TrailMap({
  trailKey,
  walkedM,
}: {
  trailKey: TrailKey;
  walkedM: number;
}): ReactElement {
  const palette = usePalette();
  const getColor = useSceneryColors(trailKey);
  const [width, setWidth] = useState(0);
  const rowHeight = ROW_HEIGHT * Math.min(2, Math.max(1, useWindowDimensions().fontScale));
  const waypoints = layOutWaypoints(listWaypoints(trailKey), width, rowHeight);
  const height = (waypoints.length + 0.25) * rowHeight;
  const wholePath = formatPolylinePoints(tracePath(waypoints, Infinity));
  const walkedPoints = tracePath(waypoints, walkedM);
  const position = walkedPoints.at(-1);
  const isFinished = waypoints.every((waypoint) => waypoint.distanceM <= walkedM);

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.map, { backgroundColor: getColor('ground') }]}
    >
      <Panorama trailKey={trailKey} />
      <View style={{ height }}>
        {width > 0 && (
          <>
            <Svg aria-hidden width={width} height={height}>
              <SceneryLayer
                trailKey={trailKey}
                shapes={layOutSlopes(waypoints, width)}
                sprites={layOutSprites(waypoints, TRAIL_SCENERY[trailKey].waysideSprites, width)}
              />
              <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Polyline points={wholePath} stroke={getColor('shadow')} strokeWidth={15} />
                <Polyline points={wholePath} stroke={getColor('path')} strokeWidth={12} />
                <Polyline
                  points={wholePath}
                  stroke={getColor('pathDots')}
                  strokeWidth={2.5}
                  strokeDasharray="1 7"
                />
                {walkedM > 0 && (
                  <Polyline
                    points={formatPolylinePoints(walkedPoints)}
                    stroke={palette.accentGradient[0]}
                    strokeWidth={6}
                  />
                )}
              </G>
              {waypoints.map(({ name, x, y, distanceM }) => (
                <Circle
                  key={name}
                  cx={x}
                  cy={y}
                  r={8}
                  fill={distanceM <= walkedM ? palette.accentGradient[0] : getColor('stoneShade')}
                  stroke={getColor('plaster')}
                  strokeWidth={3}
                />
              ))}
            </Svg>
            {waypoints.map((waypoint) => (
              <WaypointLabel
                key={waypoint.name}
                waypoint={waypoint}
                isReached={waypoint.distanceM <= walkedM}
                mapWidth={width}
                rowHeight={rowHeight}
              />
            ))}
            {position && <GroupMarker position={position} isFinished={isFinished} />}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: radii.hero, overflow: 'hidden' } });
