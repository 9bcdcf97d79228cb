import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Span } from '@/core/time';
import { useAction } from '@/ui/client';
import { Button, confirm, DateField, Screen, space, Text, TextField, TimeField } from '@/ui/design';
import { checkDraft, withEnd, withStart, type Draft, type Moment } from './draft';

interface MeetingFormProps {
  title: string;
  initial: Draft;
  /** Answers with the meeting's id. */
  save(meeting: Span & { title: string }): Promise<string>;
  onSaved(id: string): void;
}

export function MeetingForm({ title, initial, save, onSaved }: MeetingFormProps) {
  const [draft, setDraft] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const [savedId, setSavedId] = useState<string>();
  const saving = useAction(save);
  const { meeting, errors } = checkDraft(draft);
  const shown = hasTried ? errors : undefined;

  usePreventRemove(!savedId && draft.title !== initial.title, async ({ repeat }) => {
    const isSure = await confirm({
      title: 'Discard your changes?',
      message: 'This meeting has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (isSure) repeat();
  });

  // Leaves after the render that lifts the guard above.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId) leave(savedId);
  }, [savedId]);

  async function submit() {
    setHasTried(true);
    if (meeting && !saving.busy && !savedId) setSavedId(await saving.run(meeting));
  }

  return (
    <Screen title={title} back padded>
      <TextField
        label="Title"
        autoFocus
        returnKeyType="done"
        value={draft.title}
        error={shown?.title?.[0]}
        onChangeText={(text) => setDraft({ ...draft, title: text })}
        onSubmitEditing={() => void submit()}
      />
      <MomentFields
        name="Start"
        value={draft.start}
        error={shown?.startAt?.[0]}
        onChange={(change) => setDraft((current) => withStart(current, change))}
      />
      <MomentFields
        name="End"
        value={draft.end}
        error={shown?.endAt?.[0]}
        onChange={(change) => setDraft((current) => withEnd(current, change))}
      />
      <Button variant="primary" label="Save" busy={saving.busy} onPress={submit} />
      <Text variant="detail" color="inkSoft">
        You get a reminder after it ends, unless it is already over.
      </Text>
    </Screen>
  );
}

interface MomentFieldsProps {
  name: string;
  value: Moment;
  error?: string;
  onChange(change: Partial<Moment>): void;
}

function MomentFields({ name, value, error, onChange }: MomentFieldsProps) {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <DateField
          label={`${name} date`}
          value={value.date}
          onChange={(date) => onChange({ date })}
        />
      </View>
      <View style={styles.half}>
        <TimeField
          label={`${name} time`}
          value={value.time}
          error={error}
          onChange={(time) => onChange({ time })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
