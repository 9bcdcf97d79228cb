import type { Core } from '@/core/core';
import { AppError } from '@/core/errors';
import type { FileStore } from '@/core/ports';
import { steerWindow } from '../browser/steer';
import { COMMAND_SCRIPT, installedBuild, WEB_FOLDER } from '../build';
import type { Log } from '../log';
import { readRecord, writeRecord } from '../process/record';
import type { ProcessControl } from '../protocol';
import { createAccess, newKey } from './access';
import { listen } from './listen';
import { createRequestListener } from './requests';
import { createSockets } from './sockets';

interface Options {
  home: string;
  port?: number;
  core: Core;
  files: FileStore;
  log: Log;
  stop(): void;
  onCall(): void;
}

function screen(path: string): string {
  if (/^\/(?![/\\])\S*$/.test(path)) return path;
  throw new AppError('invalid', `"${path}" is not a screen of the app.`);
}

/** Opens the core to this user's windows and commands, on loopback. */
export async function startServer(options: Options) {
  const { home, port: asked, core, files, log, stop, onCall } = options;
  const previous = readRecord(home);
  const { server, port } = await listen(asked, previous?.port);
  // Whatever took the old port may have been handed the old key by a reconnecting window.
  const windowKey = previous?.port === port ? previous.windowKey : newKey();
  const record = {
    pid: process.pid,
    port,
    build: installedBuild(),
    program: [process.execPath, COMMAND_SCRIPT],
    windowKey,
    commandKey: newKey(),
  };
  const access = createAccess(port, record);

  const control: ProcessControl = {
    createLink: async (path) => access.createLink(screen(path)),
    steerWindow: async (path) => steerWindow(sockets.windows()[0], path && screen(path)),
    stopProcess: async () => void setImmediate(stop),
  };
  const offered = { window: core.api, command: { ...core.api, ...control } };
  const sockets = createSockets({ access, offered, log, onCall });
  core.subscribe(sockets.broadcast);

  const { build } = record;
  server.on('request', createRequestListener({ access, files, build, webFolder: WEB_FOLDER, log }));
  server.on('upgrade', sockets.upgrade);
  writeRecord(home, record);
  return { control, record, previous, close: () => void server.close() };
}
