import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Build {
  version: string;
  builtAt: number;
}

/** Every file of the bundle lies in one folder, so this holds for whichever chunk it is in. */
const BUNDLE_FOLDER = import.meta.dirname;

export const COMMAND_SCRIPT = join(BUNDLE_FOLDER, 'main.mjs');
export const WEB_FOLDER = join(BUNDLE_FOLDER, '..', 'web');
export const ICON = join(BUNDLE_FOLDER, 'icon.png');

/** The build on disk now, which after an upgrade is not the one that is running. */
export const installedBuild = (): Build =>
  JSON.parse(readFileSync(join(BUNDLE_FOLDER, 'build.json'), 'utf8'));

export function isNewer(build: Build, than: Build): boolean {
  if (build.version === than.version) return build.builtAt > than.builtAt;
  return build.version.localeCompare(than.version, 'en', { numeric: true }) > 0;
}
