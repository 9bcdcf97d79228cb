import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid';
import { explainFullDisk } from '@/core/errors';
import type { FileStore, StoredFile } from '@/core/ports';
import { segmentsOf } from '@/core/stored-name';

const CHUNK_BYTES = 512 * 1024;

// Resolved at each use: iOS moves the app's folder when it updates the app.
const fileAt = (name: string) => new File(Paths.document, ...segmentsOf(name));
const folderAt = (name: string) => new Directory(Paths.document, ...segmentsOf(name));

export const fileUri = (name: string): string => fileAt(name).uri;

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const describe = (name: string, file: File): StoredFile => ({
  name,
  sizeBytes: file.size,
  modifiedAt: file.lastModified ?? 0,
});

const filesBelow = (name: string, folder: Directory): StoredFile[] =>
  folder
    .list()
    .flatMap((entry) =>
      entry instanceof File
        ? describe(`${name}/${entry.name}`, entry)
        : filesBelow(`${name}/${entry.name}`, entry),
    );

/** Fills a file in `staging/`, where what a crash leaves behind is tidied away with the rest. */
async function createWhole(name: string, fill: (partial: File) => Promise<void>) {
  const target = fileAt(name);
  const partial = `staging/${nanoid()}.partial`;
  try {
    await fill(withFolder(fileAt(partial)));
    await fileAt(partial).move(withFolder(target), { overwrite: true });
  } catch (error) {
    await files.remove(partial);
    throw error;
  }
}

export const files: FileStore = {
  write: (name, chunks) =>
    createWhole(name, async (partial) => {
      partial.create();
      const handle = partial.open(FileMode.WriteOnly);
      try {
        for await (const chunk of chunks) await handle.writeBytes(chunk);
      } finally {
        handle.close();
      }
    }),

  async *read(name) {
    const handle = fileAt(name).open(FileMode.ReadOnly);
    try {
      for (;;) {
        const chunk = await handle.readBytes(CHUNK_BYTES);
        if (chunk.length === 0) return;
        yield chunk;
      }
    } finally {
      handle.close();
    }
  },

  async stat(name) {
    const file = fileAt(name);
    return file.exists ? describe(name, file) : null;
  },

  move: async (from, to) => fileAt(from).move(withFolder(fileAt(to)), { overwrite: true }),

  async remove(name) {
    // Each of the two exists only if the entry is of its own kind.
    [fileAt(name), folderAt(name)].find((entry) => entry.exists)?.delete();
  },

  async list(folder) {
    const directory = folderAt(folder);
    return directory.exists ? filesBelow(segmentsOf(folder).join('/'), directory) : [];
  },
};

export async function stage(uri: string): Promise<string> {
  const name = `staging/${nanoid()}`;
  await createWhole(name, (partial) => new File(uri).copy(partial)).catch((error: unknown) => {
    throw explainFullDisk(error);
  });
  return name;
}
