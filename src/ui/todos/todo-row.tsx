import type { ReactNode } from 'react';
import { View } from 'react-native';
import { attempt, useApi, useNow, type Output } from '@/ui/client';
import {
  Checkbox,
  formatDate,
  localDate,
  makeStyles,
  space,
  TARGET,
  Text,
  Touchable,
} from '@/ui/design';
import { MARGIN } from '@/ui/meeting/margin';

export type Todo = Output<'listMeetingTodos'>[number];

interface TodoRowProps {
  todo: Todo;
  meetingTitle?: string;
  onPress(): void;
  trailing?: ReactNode;
}

export function TodoRow({ todo, meetingTitle, onPress, trailing }: TodoRowProps) {
  const [styles, api, now] = [useStyles(), useApi(), useNow()];
  const { id, text, done, dueDate } = todo;
  const isOverdue = !done && !!dueDate && dueDate < localDate(now);
  const due = dueDate && `${isOverdue ? 'Overdue' : 'Due'}: ${formatDate(dueDate, now)}`;
  const detail = [due, meetingTitle].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <Checkbox
          hideLabel
          label={text}
          checked={done}
          onChange={(value) => attempt(() => api.setTodoDone({ id, done: value }))}
        />
      </View>
      <Touchable onPress={onPress} style={styles.words}>
        <Text color={done ? 'inkSoft' : 'ink'} style={done && styles.done}>
          {text}
        </Text>
        {!!detail && (
          <Text variant="detail" color={isOverdue ? 'danger' : 'inkSoft'} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  box: { width: MARGIN, alignItems: 'center' },
  words: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  done: { textDecorationLine: 'line-through' },
}));
