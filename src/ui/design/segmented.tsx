import { View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface SegmentedProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice out of two to five short ones. */
export function Segmented<Value>({ options, value, onChange, ...field }: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {options.map((option, index) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChosen}
              feedback={isChosen ? 'fade' : 'tint'}
              onPress={() => onChange(option.value)}
              style={[styles.option, index > 0 && styles.divided, isChosen && styles.chosen]}
            >
              <Text variant="label" color={isChosen ? 'pen' : 'inkSoft'} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  option: { flex: 1, minHeight: TARGET, justifyContent: 'center', padding: space.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  chosen: { backgroundColor: colors.penWash },
  label: { textAlign: 'center' },
}));
