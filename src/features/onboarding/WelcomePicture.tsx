import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { radii, fixedColors, palettes } from '@/theme';

const [SKY_TOP_COLOR, SKY_BOTTOM_COLOR] = palettes.dark.accentGradient;
const [HILL_COLOR] = palettes.light.accentGradient;

const SUN_RINGS = [
  { r: 168, opacity: 0.08 },
  { r: 130, opacity: 0.14 },
  { r: 96, opacity: 0.72 },
];

const BIRDS = 'M62 118q7-7 13 1q7-7 14-1M96 98q5-5 10 1q5-6 10-1';
const FAR_HILLS = 'M0 246q44-44 92-8t104 34 92-44 72-2V332H0z';
const NEAR_HILLS = 'M0 286q60-34 130-6t130 0 100-12V332H0z';
const RIDGE = 'M0 328q170-52 360-18V440H0z';
const TRAIL = 'M70 434c20-40 190-30 178-62s-150-12-146-46';
const PINES = 'M22 326l13-52 13 52zM44 322l9-36 9 36zM312 308l12-48 12 52z';

/** Each walker is drawn with the feet at the origin. */
const WALKERS = [
  {
    transform: 'translate(124 304) scale(1.02)',
    limbs: 'M0-32l9 14 4 16M0-32l-5 16-11 13M3-54l-12 9-3 11M3-54l7 13 10 4',
  },
  {
    transform: 'translate(178 300) scale(1.16)',
    limbs: 'M0-32l11 12-1 18M0-32l-3 16-10 13M3-54l-13 8-4 11M3-54l7 13 10 5',
  },
  {
    transform: 'translate(234 299) scale(1.06)',
    limbs: 'M0-32l9 14 6 16M0-32l-5 16-10 14M3-54l-12 9-2 11M4-54l14-3 6-13',
  },
];

/** Three friends on a ridge at sunrise. It fills the free height and crops to fit. */
export function WelcomePicture(): ReactElement {
  const skyId = useId();
  const { charcoal, white } = fixedColors;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 30 360 400"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={SKY_TOP_COLOR} />
            <Stop offset="0.65" stopColor={SKY_BOTTOM_COLOR} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={332} fill={`url(#${skyId})`} />
        {SUN_RINGS.map((ring) => (
          <Circle key={ring.r} cx={182} cy={236} fill={white} {...ring} />
        ))}
        <Path d={FAR_HILLS} fill={SKY_TOP_COLOR} />
        <Path d={NEAR_HILLS} fill={HILL_COLOR} />
        <Path d={RIDGE} fill={charcoal} />
        <Path d={PINES} fill={charcoal} />
        <G fill="none" stroke={charcoal} strokeLinecap="round" strokeLinejoin="round">
          <Path d={BIRDS} strokeWidth={2} />
          <Path d={TRAIL} stroke={SKY_BOTTOM_COLOR} strokeWidth={4} strokeDasharray="1 11" />
          {WALKERS.map(({ transform, limbs }) => (
            <G key={transform} transform={transform}>
              <Circle cx={6} cy={-69} r={7} fill={charcoal} stroke="none" />
              <Path d="M3-53L0-33" strokeWidth={12} />
              <Path d={limbs} strokeWidth={6} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 190, borderRadius: radii.hero, overflow: 'hidden' },
});
