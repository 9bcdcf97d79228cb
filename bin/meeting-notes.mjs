#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { onSupportedNode } from './node-version.mjs';
import { DIST } from './paths.mjs';

const main = join(DIST, 'host', 'main.mjs');
if (!existsSync(main)) {
  console.error('Meeting Notes is not built yet. Run "npm run build" in its folder.');
  process.exit(1);
}
onSupportedNode(() => import(pathToFileURL(main)));
