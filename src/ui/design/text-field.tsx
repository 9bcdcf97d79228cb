import { useId, type ComponentRef, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './field';
import { useColors } from './theme';

export type TextFieldRef = ComponentRef<typeof TextInput>;

type TextFieldProps = FieldProps & Omit<TextInputProps, 'ref'> & { ref?: Ref<TextFieldRef> };

/** What every text input takes: the theme's caret, selection and placeholder. */
export function useInputInk() {
  const { pen, inkSoft } = useColors();
  return {
    placeholderTextColor: inkSoft,
    cursorColor: pen,
    selectionHandleColor: pen,
    // Android paints the selection in exactly this colour, behind the ink.
    selectionColor: Platform.OS === 'android' ? `${pen}40` : pen,
    disableFullscreenUI: true,
  };
}

export function TextField({ label, hideLabel, hint, error, style, ...props }: TextFieldProps) {
  const styles = useFieldStyles();
  const inkProps = useInputInk();
  const messageId = useId();
  return (
    <Field {...{ label, hideLabel, hint, error, messageId }}>
      <TextInput
        aria-label={label}
        {...{ 'aria-invalid': !!error, 'aria-describedby': error || hint ? messageId : undefined }}
        {...inkProps}
        {...props}
        style={[styles.box, styles.input, !!error && styles.invalid, style]}
      />
    </Field>
  );
}
