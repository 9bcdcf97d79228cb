// Builds the desktop app: `host` (command and background process), `web` (the window), or both.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import { DIST, ROOT } from '../bin/paths.mjs';

const { version, dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

/**
 * Importing one of Node's modules runs every getter that it has, which for `node:http` alone loads
 * 10 MB that the app never uses. Taken as CommonJS, each is left until it is read.
 */
const lazyBuiltins = {
  name: 'lazy-builtins',
  setup(plugin) {
    plugin.onResolve({ filter: /^[a-z]/ }, ({ path }) =>
      isBuiltin(path) ? { path: path.replace('node:', ''), namespace: 'builtin' } : undefined,
    );
    plugin.onLoad({ filter: /./, namespace: 'builtin' }, ({ path }) => ({
      contents: `module.exports = process.getBuiltinModule('node:${path}');`,
    }));
  },
};

async function host() {
  const outdir = join(DIST, 'host');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      main: 'src/desktop/cli/main.ts',
      'reader-process': 'src/desktop/calendars/reader-process.ts',
    },
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    // Less to parse and hold in memory; names stay, for the log's stack traces.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    external: [...Object.keys(dependencies), 'bufferutil', 'utf-8-validate'],
    plugins: [lazyBuiltins],
    logLevel: 'warning',
  });
  copyFileSync(join(ROOT, 'assets/desktop-icon.png'), join(outdir, 'icon.png'));
  writeFileSync(join(outdir, 'build.json'), JSON.stringify({ version, builtAt: Date.now() }));
}

async function web() {
  const expo = join(ROOT, 'node_modules/expo/bin/cli');
  const args = [expo, 'export', '--platform', 'web', '--output-dir', join(DIST, 'web')];
  const env = { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  // `npm pack` prints the tarball's name on standard output, so this goes to standard error.
  const child = spawn(process.execPath, args, { cwd: ROOT, env, stdio: ['ignore', 2, 2] });
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(1);
}

const parts = { host, web };
const asked = process.argv.slice(2);
await Promise.all((asked.length > 0 ? asked : Object.keys(parts)).map((name) => parts[name]()));
