import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fontFamilies, getInputColorProps, radii, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Row } from './Flex';
import { RevealFieldContext } from './sheet/SheetBody';

interface FormFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** A control at the start of the field. */
  prefix?: ReactNode;
  /** A unit shown at the end of the field. */
  suffix?: string;
}

/** A labelled react-hook-form text field with its error underneath. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  suffix,
  style,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactElement {
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  const errorMessage = fieldState.error?.message;
  const idleBorderColor = isFocused ? palette.accent : palette.border;

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <AppText variant="noteStrong" tone="textMuted">
        {label}
      </AppText>
      <Row
        style={[
          styles.frame,
          {
            backgroundColor: palette.panel,
            borderColor: errorMessage ? palette.danger : idleBorderColor,
          },
        ]}
      >
        {prefix}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            revealField?.(containerRef);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...getInputColorProps(palette)}
          maxFontSizeMultiplier={1.6}
          style={[
            styles.input,
            { color: palette.textPrimary },
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="smallStrong" tone="textMuted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </Row>
      <FieldError message={errorMessage} />
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="note" tone="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: { borderRadius: radii.field, borderWidth: 1.5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.x4,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 96, paddingVertical: space.x3, textAlignVertical: 'top' },
  suffix: { paddingRight: space.x4 },
});
