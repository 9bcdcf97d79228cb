import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { escape } from 'html-escaper';
import { put, type App, type Entries } from './entry';

const CALENDAR_USE = 'Meeting Notes reads your calendar to remind you when each meeting ends.';

type Value = string | true | string[];

function element(value: Value): string {
  if (value === true) return '<true/>';
  if (Array.isArray(value)) return `<array>${value.map(element).join('')}</array>`;
  return `<string>${escape(value)}</string>`;
}

const plist = (fields: Record<string, Value>) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<plist version="1.0"><dict>',
    ...Object.entries(fields).map(([key, value]) => `  <key>${key}</key>${element(value)}`),
    '</dict></plist>\n',
  ].join('\n');

const shellWord = (text: string) => `'${text.replaceAll("'", `'\\''`)}'`;

function icnsChunk(type: string, content: Buffer): Buffer {
  const header = Buffer.alloc(8, type);
  header.writeUInt32BE(header.length + content.length, 4);
  return Buffer.concat([header, content]);
}

export function macEntries({ id, name, command, icon }: App): Entries {
  const label = `app.meetingnotes.${id}`;
  const loginPath = join(homedir(), 'Library/LaunchAgents', `${label}.plist`);
  const bundle = join(homedir(), 'Applications', `${name}.app`);
  const info = plist({
    CFBundleIdentifier: label,
    CFBundleName: name,
    CFBundlePackageType: 'APPL',
    CFBundleExecutable: 'launch',
    CFBundleIconFile: 'icon.icns',
    LSUIElement: true,
    NSCalendarsUsageDescription: CALENDAR_USE,
    NSCalendarsFullAccessUsageDescription: CALENDAR_USE,
  });
  const script = `#!/bin/sh\nexec ${command.map(shellWord).join(' ')} "\${1:-open}"\n`;
  // Through the bundle, since macOS grants calendar access only to an app that says why it asks.
  const ProgramArguments = ['/usr/bin/open', '-g', '-a', bundle, '--args', 'start'];

  return {
    loginPath,
    otherPaths: [bundle],
    async add() {
      const icns = icnsChunk('icns', icnsChunk('ic08', await readFile(icon)));
      await put(join(bundle, 'Contents/Info.plist'), info);
      await put(join(bundle, 'Contents/MacOS/launch'), script, 0o755);
      await put(join(bundle, 'Contents/Resources/icon.icns'), icns);
      await put(loginPath, plist({ Label: label, ProgramArguments, RunAtLoad: true }));
    },
  };
}
