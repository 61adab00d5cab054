import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function playTapHaptic(): void {
  // A phone without a haptic engine rejects.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** The base of every control: a button role, a 44-point target, a pressed state and a haptic. */
export function Tappable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.5 },
      ]}
      {...pressableProps}
    />
  );
}
