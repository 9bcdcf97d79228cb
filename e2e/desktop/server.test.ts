import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request, type OutgoingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { MAX_MESSAGE_BYTES, MAX_UPLOAD_BYTES, ROUTES } from '@/desktop/protocol';
import { lacks } from '@test/programs';
import { startApp, type App } from './support';

const FILE = 'attachments/plan.txt';
const CONTENT = 'The secret plan';

let app: App;
beforeAll(async () => {
  app = await startApp();
  await app.files.write(FILE, [Buffer.from(CONTENT)]);
});
afterAll(() => app.close());

const bearer = () => ({ authorization: `Bearer ${app.record.windowKey}` });

function fileAddress(name: string, signedName = name) {
  const signature = createHmac('sha256', app.record.windowKey).update(signedName).digest('hex');
  return `${ROUTES.file}?${new URLSearchParams({ name, signature })}`;
}

async function ask(path: string, headers: OutgoingHttpHeaders = {}, body?: string) {
  const method = body === undefined ? 'GET' : 'POST';
  const sent = request({ host: '127.0.0.1', port: app.record.port, path, headers, method });
  const [response] = await once(sent.end(body), 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

async function openSocket(key: string | undefined, headers = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${app.record.port}${ROUTES.socket}`, key, {
    headers,
  });
  await once(socket, 'open');
  return socket;
}

async function callOver(socket: WebSocket, method: string) {
  socket.send(JSON.stringify({ t: 'q', i: '1', m: method, a: [] }));
  return JSON.parse((await once(socket, 'message'))[0]);
}

describe('the loopback server', () => {
  test('gives no data without the credential', async () => {
    expect(await ask(fileAddress(FILE))).toMatchObject({ status: 200, body: CONTENT });
    expect((await ask(ROUTES.session, bearer())).status).toBe(200);

    const refused = [
      await ask(`${ROUTES.file}?name=${FILE}`),
      await ask(fileAddress(FILE, 'attachments/other.txt')),
      await ask(ROUTES.session),
      await ask(ROUTES.session, { authorization: 'Bearer wrong' }),
      await ask(ROUTES.staging, {}, 'upload'),
    ];
    expect(refused.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
    await expect(openSocket(undefined)).rejects.toThrow('403');
    await expect(openSocket('wrong')).rejects.toThrow('403');
    expect(await app.files.list('staging')).toEqual([]);
  });

  test.each([
    { host: 'example.com' },
    { host: '127.0.0.1:1' },
    { origin: 'https://example.com' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
  ])('gives no data to %o, even with the credential', async (foreign) => {
    const link = new URL(await app.api.createLink('/'));
    for (const path of ['/', ROUTES.session, fileAddress(FILE), link.pathname + link.search]) {
      const { status, body } = await ask(path, { ...bearer(), ...foreign });
      expect(status).toBe(403);
      expect(body).not.toContain(CONTENT);
      expect(body).not.toContain(app.record.windowKey);
    }
    await expect(openSocket(app.record.windowKey, foreign)).rejects.toThrow('403');
  });

  test('hands over the credential once per link, and only to a screen of the app', async () => {
    const { pathname, search } = new URL((await app.run('open', '--print')).stdout);
    expect((await ask(pathname + search)).body).toContain(app.record.windowKey);
    expect(await ask(pathname + search)).toMatchObject({ status: 303, body: '' });
    for (const path of ['//example.com', '/\\example.com', '/\t/example.com', 'javascript:1']) {
      await expect(app.api.createLink(path)).rejects.toMatchObject({ code: 'invalid' });
    }
  });

  test('serves nothing from outside the stored files and the screens', async () => {
    for (const name of [
      'process.json',
      'attachments/../process.json',
      'attachments\\..\\library.db',
    ]) {
      expect((await ask(fileAddress(name))).status).toBe(400);
    }
    for (const path of [
      '/../host/build.json',
      '/%2e%2e/host/build.json',
      '/..%2fhost/build.json',
    ]) {
      expect((await ask(path)).body).not.toContain('builtAt');
    }
    if (process.platform !== 'win32') expect(statSync(app.home).mode & 0o777).toBe(0o700);
  });

  test('lets a window call the API and nothing else', async () => {
    const socket = await openSocket(app.record.windowKey);
    expect((await callOver(socket, 'getSettings')).r).toMatchObject({ reminderDelayMin: 2 });
    for (const method of ['stopProcess', 'createLink', 'constructor', 'toString']) {
      expect((await callOver(socket, method)).e.message).toContain('not found');
    }
    socket.close();
  });

  test('refuses what is too large or malformed, and carries on', async () => {
    const { body } = await ask(ROUTES.staging, bearer(), 'upload');
    expect(await app.files.stat(JSON.parse(body))).toMatchObject({ sizeBytes: 6 });
    const huge = { ...bearer(), 'content-length': MAX_UPLOAD_BYTES + 1 };
    expect((await ask(ROUTES.staging, huge, '')).status).toBe(413);
    const endless = { ...bearer(), 'transfer-encoding': 'chunked' };
    expect((await ask(ROUTES.staging, endless, 'upload')).status).toBe(400);
    await ask('/', { range: 'bytes=10-5' }).catch(() => null);

    const messages = { 1009: ' '.repeat(MAX_MESSAGE_BYTES + 1), 1007: 'not JSON' };
    for (const [code, message] of Object.entries(messages)) {
      const socket = await openSocket(app.record.windowKey);
      socket.send(message);
      expect((await once(socket, 'close'))[0]).toBe(Number(code));
    }
    await expect(app.api.getMeeting({ id: '' })).rejects.toMatchObject({
      name: 'AppError',
      code: 'invalid',
    });
  });

  test.skipIf(lacks('chromium'))('never runs a stored file as a page', async () => {
    const script = '<script>localStorage.setItem("ran", "yes")</script>';
    const page = await app.openPage();
    for (const extension of ['html', 'svg', 'xhtml', 'txt', 'png', 'pdf']) {
      const name = `attachments/page.${extension}`;
      const content = `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`;
      await app.files.write(name, [Buffer.from(content)]);
      const tab = await page.context().newPage();
      // A download counts as a failed navigation.
      await tab.goto(new URL(fileAddress(name), page.url()).href).catch(() => null);
      await tab.close();
    }
    expect(await page.evaluate(() => localStorage.getItem('ran'))).toBeNull();

    const policy = (await ask('/')).headers['content-security-policy'];
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/\*|https?:|'unsafe-eval'/);

    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await page.getByText('This window has no access').waitFor();
  });
});
