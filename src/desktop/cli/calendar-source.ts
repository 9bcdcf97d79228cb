import { InvalidArgumentError, type Command } from 'commander';
import { AppError } from '@/core/errors';
import { parseAddress, withLogin, type Address } from '../calendars/address';
import { askPassword } from './password';

export interface SourceOptions {
  me?: string;
  user?: string;
}

function emailAddress(text: string): string {
  if (text.includes('@')) return text;
  throw new InvalidArgumentError('Give an e-mail address.');
}

/** The argument and options by which `calendar add` and `agenda` name a calendar. */
export const takingSource = (command: Command): Command =>
  command
    .argument(
      '<source>',
      'an .ics file, a folder of them, a link, "system", or - to be asked for a link',
    )
    .option('--me <email>', 'your address, whose replies count as declined', emailAddress)
    .option('--user <name>', 'for CalDAV; the password is asked for, or read from standard input');

export async function askAddress(source: string, { user }: SourceOptions): Promise<Address> {
  if (source === '-' && user && !process.stdin.isTTY) {
    throw new AppError('invalid', 'Standard input can give the link or the password, not both.');
  }
  const typed = source === '-' ? await askPassword('Link') : source;
  const address = withLogin(parseAddress(typed), { username: user });
  if (!('login' in address) || !address.login.username || address.login.password) return address;
  return withLogin(address, {
    password: await askPassword(`Password for ${address.login.username}`),
  });
}
