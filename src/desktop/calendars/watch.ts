import { existsSync, realpathSync, watch, type FSWatcher } from 'node:fs';
import { basename, dirname } from 'node:path';
import { isCalendarFile } from './disk';

/** Long enough for a program to finish writing. */
const SETTLE_TIME = 300;

/**
 * Calls back once changes have settled. `paths` is asked again after each, so it may change too.
 * Files are watched through their folder, because saving by rename replaces the file itself.
 */
export function watchPaths(paths: () => string[], onChange: () => void): () => void {
  let watchers: FSWatcher[] = [];
  let timer: NodeJS.Timeout | undefined;

  function noticeChange() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      arm();
      onChange();
    }, SETTLE_TIME);
  }

  function watchFolder(folder: string, matters: (name: string) => boolean) {
    const watcher = watch(folder, (_event, name) => {
      if (name === null || name === basename(folder) || matters(name)) noticeChange();
    });
    watchers.push(watcher.on('error', () => watcher.close()));
  }

  function watchEntry(path: string): void {
    const parent = dirname(path);
    if (existsSync(parent)) watchFolder(parent, (name) => name === basename(path));
    else if (parent !== path) watchEntry(parent);
  }

  function arm() {
    const previous = watchers;
    watchers = [];
    for (const path of paths()) {
      try {
        watchEntry(path);
        // Follows a symbolic link, and looks inside a folder.
        watchEntry(realpathSync(path));
        watchFolder(path, isCalendarFile);
      } catch {
        // What is missing or cannot be watched is still read by the regular refresh.
      }
    }
    previous.forEach((watcher) => watcher.close());
  }

  arm();
  return () => {
    clearTimeout(timer);
    watchers.forEach((watcher) => watcher.close());
  };
}
