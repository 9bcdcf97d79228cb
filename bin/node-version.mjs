// Runs on whatever Node the machine has, so it uses no package and no recent syntax.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

const NEEDED = '24.15';

function fetchedNode() {
  const cache = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'meeting-notes');
  const prefix = join(cache, 'node-24');
  const node = join(prefix, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  const unfinished = `${prefix}.unfinished`;
  if (existsSync(node) && !existsSync(unfinished)) return node;

  const problem = `Meeting Notes needs Node.js ${NEEDED} or later, and this is ${process.versions.node}.`;
  if (spawnSync('micromamba', ['--version']).status === 0) {
    console.error(`${problem} Fetching it once from conda-forge into ${prefix}…`);
    mkdirSync(cache, { recursive: true });
    writeFileSync(unfinished, '');
    const from = ['--override-channels', '-c', 'conda-forge', `nodejs>=${NEEDED},<25`];
    const args = ['create', '--yes', '--quiet', '--prefix', prefix, ...from];
    if (spawnSync('micromamba', args, { stdio: ['ignore', 2, 2] }).status === 0) {
      rmSync(unfinished, { force: true });
      return node;
    }
  }
  console.error(`${problem} Install a newer one from https://nodejs.org.`);
  process.exit(1);
}

function rerunUnder(node) {
  const PATH = dirname(node) + delimiter + process.env.PATH;
  const child = spawn(node, process.argv.slice(1), {
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
    env: { ...process.env, PATH, MEETING_NOTES_END_WITH_PARENT: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}

/** Calls `main` on a Node that is new enough, running this script again under one if need be. */
export function onSupportedNode(main) {
  const [major, minor] = process.versions.node.split('.').map(Number);
  const [neededMajor, neededMinor] = NEEDED.split('.').map(Number);
  if ((major - neededMajor || minor - neededMinor) < 0) return rerunUnder(fetchedNode());

  if (process.env.MEETING_NOTES_END_WITH_PARENT) {
    delete process.env.MEETING_NOTES_END_WITH_PARENT;
    // The first process cannot pass on a SIGKILL, so this one follows it when their channel closes.
    process.once('disconnect', () => process.kill(process.pid, 'SIGKILL'));
    process.channel.unref();
  }
  return main();
}
