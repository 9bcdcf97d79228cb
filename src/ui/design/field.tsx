import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  messageId,
  children,
}: FieldProps & { messageId?: string; children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="detail" color="inkSoft" style={styles.label} aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="detail" color="danger" role="alert" id={messageId}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="detail" color="inkSoft" id={messageId}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  field: { gap: space.xs },
  label: { fontWeight: '600' },
  box: {
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  input: { fontSize: 16, color: colors.ink },
  invalid: { borderColor: colors.danger },
}));
