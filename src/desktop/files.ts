import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import type { FileStore, StoredFile } from '@/core/ports';
import { segmentsOf } from '@/core/stored-name';

/** Where a stored name lies on disk. */
export const storedPath = (home: string, name: string) => join(home, ...segmentsOf(name));

/** For `.catch`: a missing file gives null, and any other failure stays one. */
export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
  throw error;
}

async function moveDurably(from: string, to: string) {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  await rename(from, to);
  // Windows cannot open a folder to flush it.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(to), 'r');
  await folder.sync().finally(() => folder.close());
}

export function createFileStore(home: string): FileStore {
  const pathOf = (name: string) => storedPath(home, name);

  async function describe(name: string, path: string): Promise<StoredFile | null> {
    const found = await stat(path).catch(nullIfMissing);
    if (!found?.isFile()) return null;
    return { name, sizeBytes: found.size, modifiedAt: Math.floor(found.mtimeMs) };
  }

  return {
    async write(name, chunks) {
      const path = pathOf(name);
      // In staging/, so that what a crash leaves behind is tidied away with the rest.
      const partial = pathOf(`staging/${randomUUID()}.partial`);
      try {
        await mkdir(dirname(partial), { recursive: true, mode: 0o700 });
        await writeFile(partial, chunks, { mode: 0o600, flush: true });
        await moveDurably(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    async *read(name) {
      yield* createReadStream(pathOf(name));
    },
    stat: async (name) => describe(name, pathOf(name)),
    move: async (from, to) => moveDurably(pathOf(from), pathOf(to)),
    remove: async (name) => rm(pathOf(name), { recursive: true, force: true }),
    async list(folder) {
      const options = { recursive: true, withFileTypes: true } as const;
      const entries = (await readdir(pathOf(folder), options).catch(nullIfMissing)) ?? [];
      const files: StoredFile[] = [];
      for (const entry of entries.filter((each) => each.isFile())) {
        const path = join(entry.parentPath, entry.name);
        const file = await describe(relative(home, path).replaceAll(sep, '/'), path);
        if (file) files.push(file);
      }
      return files;
    },
  };
}
