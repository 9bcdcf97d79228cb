import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { clockOptions } from './clock-options';
import { useFieldStyles } from './field';
import { formatClock, formatDate } from './format';
import { IconButton } from './icon-button';
import { instantOf, instantOfClock, localClock, localDate } from './local-time';
import { Sheet } from './sheet';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  onChange(value: string | null): void;
  optional?: boolean;
  invalid: boolean;
}

const MODES = {
  date: { parse: (date: string) => instantOf(date), print: localDate, show: formatDate },
  time: { parse: instantOfClock, print: localClock, show: formatClock },
};

/** A box that opens the system's picker: a dialog on Android, and in a sheet on iOS. */
export function DateInput({ mode, label, value, onChange, optional, invalid }: DateInputProps) {
  const field = useFieldStyles();
  const colors = useColors();
  const [draft, setDraft] = useState<Date | null>(null);
  const { parse, print, show } = MODES[mode];
  const shown = value ? show(value) : `Choose a ${mode}`;

  function open() {
    Keyboard.dismiss();
    const start = value ? new Date(parse(value)) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: clockOptions().hourCycle === 'h23',
      onValueChange: (_event, picked) => onChange(print(picked.getTime())),
    });
  }

  function finish() {
    if (draft) onChange(print(draft.getTime()));
    setDraft(null);
  }

  return (
    <View style={styles.line}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={[field.box, styles.box, invalid && field.invalid]}
      >
        <Text color={value ? 'ink' : 'inkSoft'}>{shown}</Text>
      </Touchable>
      {optional && !!value && (
        <IconButton icon={X} label={`Clear ${label}`} onPress={() => onChange(null)} />
      )}
      <Sheet
        title={label}
        visible={!!draft}
        onClose={() => setDraft(null)}
        footer={<Button label="Done" variant="primary" onPress={finish} />}
      >
        {draft && (
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            accentColor={colors.pen}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={styles.picker}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  box: { flex: 1, justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
