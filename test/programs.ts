import which from 'which';

/**
 * For `describe.skipIf(lacks('dunst'))`. Users are told what to install and the tests are skipped;
 * in CI a missing program is a failure.
 */
export function lacks(...programs: string[]): boolean {
  const missing = programs.filter((program) => !which.sync(program, { nothrow: true }));
  if (missing.length === 0) return false;
  const message = `These tests need ${missing.join(', ')}, which this machine lacks.`;
  if (process.env.CI) throw new Error(message);
  process.stderr.write(`${message} Skipping them.\n`);
  return true;
}
