import { text } from 'node:stream/consumers';

/** Asks on a terminal, or else reads standard input: an argument would show in the process list. */
export async function askPassword(label: string): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const { default: prompt } = await import('@inquirer/password');
  return prompt({ message: label }, { output: process.stderr });
}
