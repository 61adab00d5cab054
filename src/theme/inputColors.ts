import { Platform, type TextInputProps } from 'react-native';
import type { Palette } from './palettes';

export function getInputColorProps({ accent, textFaint, isDark }: Palette): TextInputProps {
  return {
    placeholderTextColor: textFaint,
    keyboardAppearance: isDark ? 'dark' : 'light',
    // iOS derives a faint highlight from this colour, and Android paints it as given.
    selectionColor: Platform.OS === 'android' ? `${accent}4D` : accent,
    cursorColor: accent,
    selectionHandleColor: accent,
  };
}
