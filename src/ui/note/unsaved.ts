import type { Input } from '@/ui/client';

export type NoteSave = Input<'saveNote'>;

// On a phone the core runs in this process, so memory lasts as long as it does.
const saves = new Map<string, NoteSave>();

/** Saves that the core has not confirmed, by editor. */
export const unsaved = {
  keep: (key: string, save: NoteSave): void => void saves.set(key, save),
  drop: (key: string): void => void saves.delete(key),
  all: (): [string, NoteSave][] => [...saves],
};
