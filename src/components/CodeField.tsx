import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fontFamilies } from '@/theme';
import { FormField } from './FormField';

/** A FormField for a short code, in large, widely spaced characters. */
export function CodeField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
): ReactElement {
  return (
    <FormField
      autoCorrect={false}
      returnKeyType="go"
      maxFontSizeMultiplier={1.2}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 68,
    fontFamily: fontFamilies.heavy,
    fontSize: 26,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
