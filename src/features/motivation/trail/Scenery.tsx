import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { SPRITES, type Shape } from '@/data/scenerySprites';
import {
  FOREGROUND,
  PANORAMA_HEIGHT,
  PANORAMA_WIDTH,
  SKY,
  TRAIL_SCENERY,
  type SpritePlacement,
} from '@/data/trailScenery';
import { usePalette } from '@/theme';
import { getSceneryColor, type SceneryColorName } from '@/theme/sceneryColors';

export function useSceneryColors(trailKey: TrailKey): (name: SceneryColorName) => string {
  const { isDark } = usePalette();
  return (name) => getSceneryColor(trailKey, name, isDark);
}

interface SceneryLayerProps {
  trailKey: TrailKey;
  shapes: readonly Shape[];
  /** Drawn in front of `shapes`. */
  sprites?: readonly SpritePlacement[];
}

/** Draws in a trail's colours, inside an `Svg`. */
export function SceneryLayer({ trailKey, shapes, sprites = [] }: SceneryLayerProps): ReactElement {
  const getColor = useSceneryColors(trailKey);
  return (
    <>
      {shapes.map(([color, path], index) => (
        <Path key={index} d={path} fill={getColor(color)} />
      ))}
      {sprites.map(([name, x, y, scale], index) => (
        <G key={index} transform={`translate(${x} ${y}) scale(${scale})`}>
          <SceneryLayer trailKey={trailKey} shapes={SPRITES[name]} />
        </G>
      ))}
    </>
  );
}

/** A trail's landscape at full width: by day on the light palette, at night on the dark ones. */
export function Panorama({ trailKey }: { trailKey: TrailKey }): ReactElement {
  const getColor = useSceneryColors(trailKey);
  const skyId = useId();
  const { terrain, landmarks } = TRAIL_SCENERY[trailKey];
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: PANORAMA_WIDTH / PANORAMA_HEIGHT }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${PANORAMA_WIDTH} ${PANORAMA_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={getColor('sky')} />
            <Stop offset="0.7" stopColor={getColor('horizon')} />
          </LinearGradient>
        </Defs>
        <Rect width={PANORAMA_WIDTH} height={PANORAMA_HEIGHT} fill={`url(#${skyId})`} />
        <SceneryLayer
          trailKey={trailKey}
          shapes={[...SKY, ...terrain, FOREGROUND]}
          sprites={landmarks}
        />
      </Svg>
    </View>
  );
}
