import type { Waypoint } from '@wayfellow/core/motivation/trailCatalog';
import type { Shape, SpriteName } from '@/data/scenerySprites';
import type { SpritePlacement } from '@/data/trailScenery';

export interface Point {
  x: number;
  y: number;
}

export type MapWaypoint = Waypoint & Point;

/** Each waypoint's x as a fraction of the width, from the trail's end at the top. */
const X_FRACTIONS = [0.14, 0.36, 0.7, 0.86, 0.64, 0.3, 0.14, 0.38, 0.76, 0.6, 0.14];
const SAMPLES_PER_LEG = 24;
/** How far a leg runs straight out of a waypoint before it turns, as a fraction of its height. */
const CONTROL_POINT_OFFSET = 0.8;

/** One row per waypoint, with the start in the bottom row. */
export function layOutWaypoints(
  waypoints: readonly Waypoint[],
  width: number,
  rowHeight: number,
): MapWaypoint[] {
  return waypoints.map((waypoint, index) => {
    const rowIndex = waypoints.length - 1 - index;
    return {
      ...waypoint,
      x: (X_FRACTIONS[rowIndex] ?? 0.5) * width,
      y: (rowIndex + 0.5) * rowHeight,
    };
  });
}

/** A cubic Bézier curve that is vertical at both ends. */
function interpolateLeg(from: Point, to: Point, fraction: number): Point {
  const firstWeight = 3 * (1 - fraction) ** 2 * fraction;
  const secondWeight = 3 * (1 - fraction) * fraction ** 2;
  const endWeight = fraction ** 3;
  const yFraction =
    firstWeight * CONTROL_POINT_OFFSET + secondWeight * (1 - CONTROL_POINT_OFFSET) + endWeight;
  return {
    x: from.x + (to.x - from.x) * (secondWeight + endWeight),
    y: from.y + (to.y - from.y) * yFraction,
  };
}

/** The points of the path from the start to `distanceM`. */
export function tracePath(waypoints: readonly MapWaypoint[], distanceM: number): Point[] {
  return waypoints.flatMap((to, index) => {
    const from = waypoints[index - 1];
    if (!from) return [{ x: to.x, y: to.y }];
    if (distanceM <= from.distanceM) return [];
    const legFraction = Math.min(1, (distanceM - from.distanceM) / (to.distanceM - from.distanceM));
    return Array.from({ length: SAMPLES_PER_LEG }, (_, sampleIndex) =>
      interpolateLeg(from, to, (legFraction * (sampleIndex + 1)) / SAMPLES_PER_LEG),
    );
  });
}

/** A waypoint's label takes the wider side of its row. */
export function isLabelOnRight(waypoint: Point, width: number): boolean {
  return waypoint.x < width / 2;
}

const SPRITE_SPACING = 50;
const PATH_CLEARANCE = 32;
const LABEL_BASE_WIDTH = 100;
const LABEL_CHARACTER_WIDTH = 7;

/** Fills each row from both edges inwards, up to the path on one side and the label on the other. */
export function layOutSprites(
  waypoints: readonly MapWaypoint[],
  spriteNames: readonly SpriteName[],
  width: number,
): SpritePlacement[] {
  const points = waypoints.flatMap((waypoint) => {
    const labelClearance = LABEL_BASE_WIDTH + waypoint.name.length * LABEL_CHARACTER_WIDTH;
    const [leftClearance, rightClearance] = isLabelOnRight(waypoint, width)
      ? [PATH_CLEARANCE, labelClearance]
      : [labelClearance, PATH_CLEARANCE];
    const xPositions = [
      ...distributeSprites(0, waypoint.x - leftClearance),
      ...distributeSprites(waypoint.x + rightClearance, width),
    ];
    return xPositions.map((x, index) => ({ x, y: waypoint.y + (index % 2 ? 10 : 20) }));
  });
  return points.flatMap(({ x, y }, index) => {
    const name = spriteNames[index % spriteNames.length];
    return name ? [[name, x, y, index % 3 ? 0.85 : 1] as const] : [];
  });
}

function distributeSprites(startX: number, endX: number): number[] {
  const length = Math.max(0, Math.floor((endX - startX) / SPRITE_SPACING));
  return Array.from({ length }, (_, index) => startX + ((index + 0.5) * (endX - startX)) / length);
}

/** A band of rolling ground behind every third row. */
export function layOutSlopes(waypoints: readonly Point[], width: number): Shape[] {
  return waypoints
    .filter((_, index) => index % 3 === 0)
    .map(({ y }, index) => {
      const rise = index % 2 ? 34 : -34;
      const upperEdge = `M0 ${y - 24}q${width / 4} ${rise} ${width / 2} 0t${width / 2} 0`;
      const lowerEdge = `v70q${-width / 3} ${-rise} ${-width * 0.6} 0T0 ${y + 60}`;
      return ['slope', `${upperEdge}${lowerEdge}Z`];
    });
}
