import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { isIos, perTest, standIn } from './native';

const pathOf = (uri) => fileURLToPath(String(uri));
const uriOf = (file) => pathToFileURL(file).href;
const statOf = (uri) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });

const FULL = isIos
  ? 'You can’t save the file because the volume is out of space.'
  : 'write failed: ENOSPC (No space left on device)';

/** The app's container, in a real temporary folder. */
export const disk = perTest(() => ({
  root: '',
  documents: '',
  isFull: false,
  /** What `File.preview` was asked to show. */
  previewed: [],
}));

function newContainer() {
  disk.root = fs.mkdtempSync(path.join(tmpdir(), 'meeting-notes-phone-'));
  disk.documents = path.join(disk.root, 'Documents');
}

beforeEach(() => {
  newContainer();
  for (const folder of ['Documents', 'Caches']) fs.mkdirSync(path.join(disk.root, folder));
});

export const eraseDisk = () => fs.rmSync(disk.root, { recursive: true });

/** What an update of the app does on iOS. */
export function moveContainer() {
  const previous = disk.root;
  newContainer();
  fs.renameSync(previous, disk.root);
}

/** Puts a file where pickers leave theirs, and returns its address. */
export function cacheFile(name, content) {
  const file = path.join(fs.mkdtempSync(path.join(disk.root, 'Caches', 'picked-')), name);
  fs.writeFileSync(file, content);
  return uriOf(file);
}

export const readUri = (uri) => fs.readFileSync(pathOf(uri));

function needSpace() {
  if (disk.isFull) throw new Error(FULL);
}

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
  relocate(destination, { overwrite } = {}, operation) {
    const isIntoFolder = destination instanceof FileSystemDirectory && destination.exists;
    const to = path.join(
      pathOf(destination.uri),
      isIntoFolder ? path.basename(pathOf(this.uri)) : '',
    );
    if (fs.existsSync(to) && !overwrite) throw new Error('Destination already exists');
    if (!fs.existsSync(path.dirname(to))) throw new Error('Destination does not exist');
    operation(pathOf(this.uri), to);
    return uriOf(to);
  }
  copySync(destination, options) {
    needSpace();
    this.relocate(destination, options, (from, to) => fs.cpSync(from, to, { recursive: true }));
  }
  moveSync(destination, options) {
    this.uri = this.relocate(destination, options, fs.renameSync);
  }
  async copy(destination, options) {
    this.copySync(destination, options);
  }
  async move(destination, options) {
    this.moveSync(destination, options);
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return statOf(this.uri)?.isFile() ?? false;
  }
  get size() {
    return statOf(this.uri)?.size ?? 0;
  }
  get lastModified() {
    return this.exists ? Math.floor(statOf(this.uri).mtimeMs) : null;
  }
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(pathOf(this.uri)), { recursive: true });
    fs.writeFileSync(pathOf(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }
  writeSync(content, { encoding, append } = {}) {
    needSpace();
    fs.writeFileSync(pathOf(this.uri), content, { encoding, flag: append ? 'a' : 'w' });
  }
  async write(content, options) {
    this.writeSync(content, options);
  }
  textSync() {
    return readUri(this.uri).toString();
  }
  async text() {
    return this.textSync();
  }
  async base64() {
    return readUri(this.uri).toString('base64');
  }
  async bytes() {
    return new Uint8Array(readUri(this.uri));
  }
  async canPreview() {
    return this.exists;
  }
  async preview(options) {
    disk.previewed.push({ uri: this.uri, ...options });
  }
  open(mode) {
    const handle = fs.openSync(pathOf(this.uri), mode === 'r' ? 'r' : 'r+');
    return {
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(handle, bytes));
      },
      async writeBytes(bytes) {
        needSpace();
        fs.writeSync(handle, bytes);
      },
      close: () => fs.closeSync(handle),
    };
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return statOf(this.uri)?.isDirectory() ?? false;
  }
  create({ intermediates, idempotent } = {}) {
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates ?? false });
    else if (!idempotent) throw new Error('Directory already exists');
  }
  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(path.join(entry.parentPath, entry.name)),
    }));
  }
}

const folder = (name) => ({ get: () => `${uriOf(path.join(disk.root, name))}/` });

Object.defineProperties(standIn('FileSystem', { FileSystemFile, FileSystemDirectory }), {
  documentDirectory: folder('Documents'),
  cacheDirectory: folder('Caches'),
});
