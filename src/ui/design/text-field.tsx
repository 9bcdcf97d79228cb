import { useId, type ComponentRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './field';
import { useColors } from './theme';

export type TextFieldRef = ComponentRef<typeof TextInput>;

type TextFieldProps = FieldProps & Omit<TextInputProps, 'ref'> & { ref?: Ref<TextFieldRef> };

export function TextField({ label, hideLabel, hint, error, style, ...props }: TextFieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const messageId = useId();
  return (
    <Field {...{ label, hideLabel, hint, error, messageId }}>
      <TextInput
        aria-label={label}
        {...{ 'aria-invalid': !!error, 'aria-describedby': error || hint ? messageId : undefined }}
        placeholderTextColor={colors.inkSoft}
        selectionColor={colors.pen}
        {...props}
        style={[styles.box, styles.input, !!error && styles.invalid, style]}
      />
    </Field>
  );
}
