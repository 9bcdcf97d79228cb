import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { attempt, useApi, useApiQuery } from '@/ui/client';
import {
  IconButton,
  makeStyles,
  showUndo,
  space,
  TARGET,
  Text,
  typography,
  useInputInk,
} from '@/ui/design';
import { MARGIN } from '@/ui/meeting/margin';
import { useOnLeaving } from '@/ui/note/use-on-leaving';
import { EditTodoSheet } from './edit-todo-sheet';
import { TodoRow, type Todo } from './todo-row';

export function MeetingTodos({ meetingId }: { meetingId: string }) {
  const [styles, api, ink] = [useStyles(), useApi(), useInputInk()];
  const { data: todos = [] } = useApiQuery(
    'listMeetingTodos',
    { meetingId },
    { topics: ['todos'] },
  );
  const [editing, setEditing] = useState<Todo | null>(null);
  const [text, setText] = useState('');

  async function add() {
    if (!text.trim()) return;
    setText('');
    const added = await attempt(() => api.addTodo({ meetingId, text }));
    if (!added) setText((typedSince) => `${text} ${typedSince}`.trim());
  }
  useOnLeaving(() => void add());

  const remove = ({ id }: Todo) =>
    attempt(async () => {
      await api.setTodoDeleted({ id, deleted: true });
      showUndo(
        'To-do deleted',
        () => void attempt(() => api.setTodoDeleted({ id, deleted: false })),
      );
    });

  return (
    <View>
      <Text variant="section" style={styles.heading}>
        To-dos
      </Text>
      {todos.map((todo) => (
        <TodoRow
          key={todo.id}
          todo={todo}
          onPress={() => setEditing(todo)}
          trailing={
            <IconButton
              icon={Trash}
              color="inkSoft"
              label={`Delete ${todo.text}`}
              onPress={() => remove(todo)}
            />
          }
        />
      ))}
      <TextInput
        aria-label="Add a to-do"
        placeholder="Add a to-do"
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        blurOnSubmit={false}
        {...ink}
        style={styles.input}
      />
      {editing && <EditTodoSheet todo={editing} onClose={() => setEditing(null)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { marginLeft: MARGIN + space.md, marginTop: space.xl, marginBottom: space.xs },
  input: {
    ...typography.body,
    minHeight: TARGET,
    marginLeft: MARGIN + 1,
    paddingHorizontal: space.md,
    color: colors.ink,
  },
}));
