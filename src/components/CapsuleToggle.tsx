import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { COMPACT_MAX_FONT_SCALE, radii, space, SPRING_CONFIG, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Tappable } from './Tappable';

interface CapsuleToggleProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tab` switches the content below; `radio` picks a value in a form. */
  optionRole?: 'tab' | 'radio';
}

const COMPACT_OPTION_WIDTH = 120;

/** A capsule with a thumb that slides to the chosen option. */
export function CapsuleToggle<Value extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: CapsuleToggleProps<Value>): ReactElement {
  const palette = usePalette();
  const isCompact = useWindowDimensions().width / options.length < COMPACT_OPTION_WIDTH;
  const optionPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    left: withSpring(`${selectedIndex * optionPercent}%` as const, SPRING_CONFIG),
  }));
  const thumbColors = {
    backgroundColor: palette.isDark ? palette.border : palette.raisedPanel,
    boxShadow: palette.panelShadow,
  };

  return (
    <View style={[styles.track, { backgroundColor: palette.fill }]}>
      <Row role={optionRole === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label}>
        <Animated.View
          style={[styles.thumb, thumbColors, { width: `${optionPercent}%` }, thumbPosition]}
        />
        {options.map((option) => {
          const isSelected = option.value === value;
          const stateProps =
            optionRole === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
          return (
            <Tappable
              key={option.value}
              role={optionRole}
              {...stateProps}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <AppText
                variant={isCompact ? 'noteStrong' : 'smallStrong'}
                tone={isSelected ? 'textPrimary' : 'textMuted'}
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.capsule, padding: space.x1 / 2 },
  thumb: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.capsule },
  option: { flex: 1, borderRadius: radii.capsule },
});
