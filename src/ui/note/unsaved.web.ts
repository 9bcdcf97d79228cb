import type { NoteSave } from './unsaved';

const PREFIX = 'unsaved-note.';

/** Kept by the browser, so that text outlives a window closed while the process is gone. */
export const unsaved = {
  keep(key: string, save: NoteSave): void {
    try {
      localStorage.setItem(PREFIX + key, JSON.stringify(save));
    } catch {
      // A full browser store must not stop the real save.
    }
  },
  drop: (key: string): void => localStorage.removeItem(PREFIX + key),
  all: (): [string, NoteSave][] =>
    Object.entries<string>(localStorage)
      .filter(([name]) => name.startsWith(PREFIX))
      .map(([name, json]) => [name.slice(PREFIX.length), JSON.parse(json)]),
};
