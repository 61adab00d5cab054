import { useId, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { radii, fixedColors, fontFamilies, getGlow, usePalette } from '@/theme';
import { createQrPath } from './qrPath';

const CARD = { width: 280, height: 312 };
const TILE = { x: 48, y: 60, width: 184, height: 184 };
const QUIET_ZONE = 20;

interface InviteCardProps {
  code: string;
  url: string;
  ref: Ref<Svg>;
}

/** One SVG, so that what is on screen can be shared as an image. */
export function InviteCard({ code, url, ref }: InviteCardProps): ReactElement {
  const { t } = useTranslation('groups');
  const palette = usePalette();
  const gradientId = useId();
  const [startColor, endColor] = palette.accentGradient;
  const { pathData, modulesPerSide } = createQrPath(url);
  const moduleSize = (TILE.width - 2 * QUIET_ZONE) / modulesPerSide;
  const textProps = {
    x: CARD.width / 2,
    textAnchor: 'middle',
    fill: palette.onAccent,
    fontFamily: `${fontFamilies.heavy}, sans-serif`,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('invite.cardLabel')}
      style={{ alignSelf: 'center', borderRadius: radii.hero, boxShadow: getGlow(startColor) }}
    >
      <Svg ref={ref} {...CARD}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect {...CARD} rx={radii.hero} fill={`url(#${gradientId})`} />
        <Text {...textProps} y={39} fontSize={17}>
          {t('invite.cardTitle')}
        </Text>
        <Rect {...TILE} rx={radii.bubble} fill={fixedColors.white} />
        <Path
          d={pathData}
          fill={fixedColors.charcoal}
          transform={`translate(${TILE.x + QUIET_ZONE} ${TILE.y + QUIET_ZONE}) scale(${moduleSize})`}
        />
        <Text {...textProps} y={287} fontSize={28} letterSpacing={2}>
          {code}
        </Text>
      </Svg>
    </View>
  );
}
