import { cacheFile, disk, moveContainer, readUri } from '../../e2e/phone/stand-ins/file-system';
import './polyfills';
import { files, fileUri, stage } from './files';

const bytes = (text) => new TextEncoder().encode(text);
const names = async (folder) => (await files.list(folder)).map(({ name }) => name).sort();

async function read(name) {
  const chunks = [];
  for await (const chunk of files.read(name)) chunks.push(chunk);
  return Buffer.concat(chunks);
}

test('a file larger than a chunk reads back whole, also after an update moves the folder', async () => {
  const content = Buffer.alloc(1_300_000, 'meeting');
  await files.write('attachments/a/big', [content.subarray(0, 9), content.subarray(9)]);
  moveContainer();

  expect((await read('attachments/a/big')).equals(content)).toBe(true);
  expect(await files.stat('attachments/a/big')).toMatchObject({ sizeBytes: content.length });
  expect(readUri(fileUri('attachments/a/big'))).toHaveLength(content.length);
});

test('odd names are listed, moved and removed as they were given', async () => {
  const odd = 'outbox/1/50% of Q3 #2? (für 会议).md';
  await files.write(odd, [bytes('new')]);
  await files.write('attachments/kept', [bytes('old')]);
  expect(await names('outbox/')).toEqual([odd]);

  await files.move(odd, 'attachments/kept');
  expect(String(await read('attachments/kept'))).toBe('new');

  await files.remove('attachments');
  await files.remove('attachments/kept');
  expect(await names('attachments')).toEqual([]);
  expect(await files.stat('attachments/kept')).toBeNull();
});

test('a write that fails leaves the earlier file and no partial one', async () => {
  await files.write('attachments/a', [bytes('first')]);
  function* failing() {
    yield bytes('half');
    throw new Error('cut off');
  }
  await expect(files.write('attachments/a', failing())).rejects.toThrow('cut off');
  expect(String(await read('attachments/a'))).toBe('first');
  expect(await names('staging')).toEqual([]);
});

test('a picked file is staged, or refused plainly on a full disk', async () => {
  const picked = cacheFile('Plan v2.pdf', 'content');
  expect(String(await read(await stage(picked)))).toBe('content');

  disk.isFull = true;
  await expect(stage(picked)).rejects.toMatchObject({ code: 'storage-full' });
});

test.each(['../x', 'attachments/../SQLite/library.db', '/etc/hosts', 'SQLite/library.db', ''])(
  'the name "%s" is refused',
  async (name) => {
    await expect(files.write(name, [])).rejects.toMatchObject({ code: 'invalid' });
    await expect(files.remove(name)).rejects.toMatchObject({ code: 'invalid' });
  },
);
