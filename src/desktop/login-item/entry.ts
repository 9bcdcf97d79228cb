import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export interface App {
  /** Names this data folder's entries apart from any other's. */
  id: string;
  name: string;
  /** The program and its first arguments, to which a command such as `open` is added. */
  command: [program: string, ...args: string[]];
  /** A PNG of 256 by 256 pixels. */
  icon: string;
  home: string;
}

/** One system's login item and launcher. */
export interface Entries {
  /** The file that starts the process at login. */
  loginPath: string;
  /** Every other file or folder that `add` makes. */
  otherPaths: string[];
  add(): Promise<void>;
}

export async function put(path: string, content: string | Uint8Array, mode = 0o644) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content, { mode });
}
