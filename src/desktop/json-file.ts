import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import * as v from 'valibot';
import { AppError, messageOf } from '@/core/errors';

const VERSION = 1;

export interface JsonFile<Data> {
  read(): Data;
  update(change: (data: Data) => Data): void;
}

/** A small versioned file for the user alone. It is never cached, as other processes write it too. */
export function jsonFile<Data>(
  path: string,
  schema: v.GenericSchema<unknown, Data>,
  empty: Data,
): JsonFile<Data> {
  function read(): Data {
    try {
      const { version, data } = JSON.parse(readFileSync(path, 'utf8'));
      if (version <= VERSION) return v.parse(schema, data);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return empty;
      // A parser's message quotes the content, which may be a secret.
      const isContent = error instanceof SyntaxError || v.isValiError(error);
      const cause = isContent ? 'it is damaged. Delete it to start afresh.' : messageOf(error);
      throw new AppError('damaged', `${path} cannot be read: ${cause}`);
    }
    throw new AppError('newer-version', `${path} was written by a newer version of the app.`);
  }

  return {
    read,
    update(change) {
      const text = JSON.stringify({ version: VERSION, data: change(read()) }, null, 2);
      const draft = `${path}.${process.pid}.tmp`;
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
      writeFileSync(draft, text, { mode: 0o600, flush: true });
      renameSync(draft, path);
    },
  };
}
