import { create } from 'zustand';
import { Button } from './button';
import type { Question } from './confirm';
import { Sheet } from './sheet';
import { Text } from './text';

const useAsked = create<{ asked: (Question & { resolve(answer: boolean): void }) | null }>(() => ({
  asked: null,
}));

function answer(isConfirmed: boolean) {
  useAsked.getState().asked?.resolve(isConfirmed);
  useAsked.setState({ asked: null });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Sheet
      visible
      title={asked.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={asked.cancelLabel ?? 'Cancel'} onPress={() => answer(false)} />
          <Button
            label={asked.confirmLabel}
            variant={asked.danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text>{asked.message}</Text>
    </Sheet>
  );
}
