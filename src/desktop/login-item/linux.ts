import { homedir } from 'node:os';
import { join } from 'node:path';
import { put, type App, type Entries } from './entry';

const value = (text: string) => text.replaceAll('\\', '\\\\').replaceAll('\n', '\\n');

/** The Desktop Entry Specification quotes an argument first, and then escapes it as a value. */
const argument = (text: string) =>
  value(`"${text.replace(/["`$\\]/g, '\\$&')}"`).replaceAll('%', '%%');

export function linuxEntries({ id, name, command, icon }: App): Entries {
  const config = process.env.XDG_CONFIG_HOME || join(homedir(), '.config');
  const data = process.env.XDG_DATA_HOME || join(homedir(), '.local/share');
  const loginPath = join(config, 'autostart', `${id}.desktop`);
  const launcherPath = join(data, 'applications', `${id}.desktop`);

  const entry = (args: string[]) => `[Desktop Entry]
Type=Application
Name=${name}
Comment=Reminds you to take notes as each meeting ends
Exec=${[...command, ...args].map(argument).join(' ')}
Icon=${value(icon)}
Categories=Office;
StartupWMClass=127.0.0.1__open
`;

  return {
    loginPath,
    otherPaths: [launcherPath],
    async add() {
      await put(launcherPath, entry(['open']));
      // Not `start`: some sessions end what a login item leaves behind when it exits.
      await put(loginPath, entry(['serve', '--background']));
    },
  };
}
