import type { TextFieldRef } from '@/ui/design';

export function placeCaret(input: TextFieldRef | null, at: number): void {
  if (input && 'setSelectionRange' in input) {
    (input as unknown as HTMLTextAreaElement).setSelectionRange(at, at);
  } else input?.setSelection?.(at, at);
}

/** Where a caret belongs once someone else has changed the text around it. */
export const caretAfterChange = (before: string, after: string, at: number): number =>
  after.startsWith(before.slice(0, at)) ? at : Math.max(0, at + after.length - before.length);
