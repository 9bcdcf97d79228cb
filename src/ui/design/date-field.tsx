import type { PlainDate } from '@/core/time';
import { DateInput } from './date-input';
import { Field, type FieldProps } from './field';

interface DateFieldProps extends FieldProps {
  value: PlainDate | null;
  /** Null when it is cleared, or on the web while it is half typed. */
  onChange(value: PlainDate | null): void;
  /** Offers a way to leave it empty. */
  optional?: boolean;
}

export function DateField({ value, onChange, optional, ...field }: DateFieldProps) {
  return (
    <Field {...field}>
      <DateInput
        mode="date"
        label={field.label}
        invalid={!!field.error}
        {...{ value, onChange, optional }}
      />
    </Field>
  );
}

/** Its value is HH:mm, whatever clock the user reads. */
export function TimeField({ value, onChange, ...field }: Omit<DateFieldProps, 'optional'>) {
  return (
    <Field {...field}>
      <DateInput mode="time" label={field.label} invalid={!!field.error} {...{ value, onChange }} />
    </Field>
  );
}
