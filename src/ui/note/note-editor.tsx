import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { growsPastLimit, NOTE_TOO_LONG } from '@/core/notes/limits';
import { openPaywall, useApi, useApiQuery, useCanWrite } from '@/ui/client';
import {
  Banner,
  makeStyles,
  showError,
  space,
  Text,
  Touchable,
  typography,
  useInputInk,
  type TextFieldRef,
} from '@/ui/design';
import { MARGIN } from '@/ui/meeting/margin';
import { openAutosave } from './autosave';
import { caretAfterChange, placeCaret } from './caret';
import { RuledPaper } from './ruled-paper';
import { useOnLeaving } from './use-on-leaving';

interface NoteEditorProps {
  meetingId: string;
  autoFocus: boolean;
}

export function NoteEditor(props: NoteEditorProps) {
  const { data, error } = useApiQuery('getNote', { meetingId: props.meetingId });
  if (data) return <OpenNote {...props} stored={data.state} />;
  return error && <Banner tone="danger" message={error.message} />;
}

const isWeb = Platform.OS === 'web';

function OpenNote({ meetingId, autoFocus, stored }: NoteEditorProps & { stored: string | null }) {
  const [styles, api, canWrite, ink] = [useStyles(), useApi(), useCanWrite(), useInputInk()];
  const [failure, setFailure] = useState<string | null>(null);
  const [note] = useState(() => openAutosave(api, meetingId, stored, setFailure));
  const [text, setText] = useState(note.text);
  const input = useRef<TextFieldRef>(null);
  const caret = useRef(text.length);
  const movedCaret = useRef<number | null>(null);
  useOnLeaving(() => void note.save());

  const receive = useEffectEvent((state: string) => {
    const [before, after] = [note.text(), note.receive(state)];
    if (before === after) return;
    movedCaret.current = caretAfterChange(before, after, caret.current);
    setText(after);
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- merging edits the draft, which a render must not
    if (stored) receive(stored);
  }, [stored]);
  useLayoutEffect(() => {
    if (movedCaret.current !== null) placeCaret(input.current, movedCaret.current);
    movedCaret.current = null;
  }, [text]);
  useEffect(() => {
    if (!autoFocus) return;
    input.current?.focus();
    placeCaret(input.current, note.text().length);
  }, [autoFocus, note]);

  function type(next: string) {
    if (growsPastLimit(text, next)) return showError(NOTE_TOO_LONG);
    caret.current += next.length - text.length;
    note.type(next);
    setText(next);
  }

  return (
    <>
      {!!failure && (
        <Banner
          tone="danger"
          title="Not saved yet"
          message={`Your text is kept here, and saving is tried again. ${failure}`}
        />
      )}
      <RuledPaper>
        <View style={styles.column}>
          {/* A browser's text area does not grow with its text, so this copy gives it its height. */}
          {isWeb && <Text aria-hidden style={[styles.note, styles.sizer]}>{`${text}\n `}</Text>}
          <TextInput
            ref={input}
            aria-label="Note"
            placeholder="What was decided?"
            multiline
            scrollEnabled={false}
            readOnly={!canWrite}
            value={text}
            onChangeText={type}
            onSelectionChange={({ nativeEvent }) => (caret.current = nativeEvent.selection.end)}
            onBlur={() => void note.save()}
            {...ink}
            style={[styles.note, isWeb && styles.overSizer]}
          />
          {!canWrite && (
            <Touchable
              aria-label="Subscribe to edit the note"
              onPress={openPaywall}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </RuledPaper>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { marginLeft: MARGIN + space.md, marginRight: space.lg },
  note: {
    ...typography.note,
    minHeight: 7 * typography.note.lineHeight,
    padding: 0,
    color: colors.ink,
    textAlignVertical: 'top',
    includeFontPadding: false,
  },
  sizer: { opacity: 0 },
  overSizer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
}));
