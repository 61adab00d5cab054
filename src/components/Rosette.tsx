import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { fixedColors, usePalette, type Tone } from '@/theme';

const SCALLOP_COUNT = 12;

/** Arcs between points on a circle of radius 44, in a 100-unit box. */
const OUTLINE_PATH = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / SCALLOP_COUNT;
  const point = `${(50 + 44 * Math.cos(angle)).toFixed(2)} ${(50 + 44 * Math.sin(angle)).toFixed(2)}`;
  return index === 0 ? `M${point}` : `A14 14 0 0 1 ${point}`;
}).join('');

/** A scalloped medal around an icon. Decorative: the text beside it carries the label. */
export function Rosette({
  icon,
  tone,
  size,
}: {
  icon: IconName;
  tone: Tone;
  size: number;
}): ReactElement {
  const palette = usePalette();
  const highlightId = useId();
  return (
    <Column aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={highlightId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={fixedColors.white} stopOpacity={0.4} />
            <Stop offset="0.6" stopColor={fixedColors.white} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={OUTLINE_PATH} fill={palette[tone]} />
        <Path d={OUTLINE_PATH} fill={`url(#${highlightId})`} />
        <Circle
          cx={50}
          cy={50}
          r={35}
          fill={palette[tone]}
          stroke={palette.onAccent}
          strokeOpacity={0.55}
          strokeWidth={2}
        />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={icon} tone="onAccent" size={size * 0.42} />
      </Column>
    </Column>
  );
}
