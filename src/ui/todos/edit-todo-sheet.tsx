import { useState } from 'react';
import * as v from 'valibot';
import { TodoText } from '@/core/todos/rules';
import { attempt, useApi } from '@/ui/client';
import { Button, DateField, Sheet, TextField } from '@/ui/design';
import type { Todo } from './todo-row';

export function EditTodoSheet({ todo, onClose }: { todo: Todo; onClose(): void }) {
  const api = useApi();
  const [text, setText] = useState(todo.text);
  const [dueDate, setDueDate] = useState(todo.dueDate);
  const error = v.safeParse(TodoText, text).issues?.[0].message;

  // Closing saves too, so that nothing typed is dropped.
  function finish() {
    if (!text.trim() || (text === todo.text && dueDate === todo.dueDate)) return onClose();
    if (!error) void attempt(() => api.editTodo({ id: todo.id, text, dueDate }).then(onClose));
  }

  return (
    <Sheet
      visible
      padded
      title="Edit to-do"
      onClose={finish}
      footer={<Button variant="primary" label="Save" onPress={finish} />}
    >
      <TextField
        label="To-do"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={finish}
      />
      <DateField optional label="Due date" value={dueDate} onChange={setDueDate} />
    </Sheet>
  );
}
