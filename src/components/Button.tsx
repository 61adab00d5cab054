import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { radii, getGlow, getTint, MIN_TOUCH_SIZE, space, SPRING_CONFIG, usePalette } from '@/theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ButtonProps {
  label: string;
  onPress(): unknown;
  /** `filled` is a screen's one main action. */
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: 'accent' | 'private' | 'danger';
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A capsule button that scales down when pressed. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const labelTone = variant === 'filled' ? 'onAccent' : tone;
  const gradients = {
    accent: palette.accentGradient,
    private: palette.privateGradient,
    danger: [palette.danger, palette.danger],
  } as const;
  const capsuleStyle = [styles.capsule, isCompact && styles.compactCapsule];
  const hasGlow = variant === 'filled' && !isCompact && !isDisabled;

  const content = (
    <>
      {isBusy && <ActivityIndicator color={palette[labelTone]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} tone={labelTone} size={isCompact ? 17 : 20} />}
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        tone={labelTone}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );

  return (
    <Tappable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.96, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[styles.frame, styles.rounded, style]}
    >
      <Animated.View
        style={[styles.rounded, hasGlow && { boxShadow: getGlow(palette[tone]) }, scaleStyle]}
      >
        {variant === 'filled' ? (
          <GradientFill colors={gradients[tone]} style={capsuleStyle}>
            {content}
          </GradientFill>
        ) : (
          <View
            style={[
              capsuleStyle,
              variant === 'tinted' && { backgroundColor: getTint(palette[tone]) },
            ]}
          >
            {content}
          </View>
        )}
      </Animated.View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  rounded: { borderRadius: radii.capsule },
  capsule: {
    minHeight: 56,
    borderRadius: radii.capsule,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x2,
    paddingHorizontal: space.x5,
    paddingVertical: space.x2,
  },
  compactCapsule: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: space.x4, gap: 6 },
  label: { flexShrink: 1 },
});
