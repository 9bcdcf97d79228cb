import axe from 'axe-core';
import { describe, expect, test } from 'vitest';
import { lacks } from '@test/programs';
import { DESKTOP, PHONE } from './support';
import { showTheme, takeTour } from './tour';

// Known and open: a meeting row's name starts with its title, but leaves out the note's preview.
const ROW_NAME_MISMATCH = /^label-content-name-mismatch: <button aria-current=/;

async function faultsOn(page, options): Promise<string[]> {
  const { violations } = await page.evaluate(
    (options) => globalThis.axe.run({ resultTypes: ['violations'], ...options }),
    options,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
    .filter((fault) => !ROW_NAME_MISMATCH.test(fault));
}

describe.skipIf(lacks('chromium'))('every screen and sheet', () => {
  test('has no serious or critical fault for axe but the known one, narrow and wide, light and dark', async () => {
    const faults: string[] = [];
    const { pageErrors } = await takeTour({
      viewports: [PHONE, DESKTOP],
      async look(page, name) {
        await page.evaluate(axe.source);
        // A theme changes nothing but colours.
        const checks = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } };
        for (const [theme, options] of Object.entries(checks)) {
          await showTheme(page, theme);
          const where = `${name}, ${page.viewportSize().width} px, ${theme}`;
          faults.push(...(await faultsOn(page, options)).map((fault) => `${where}: ${fault}`));
        }
      },
    });
    expect(faults).toEqual([]);
    expect(pageErrors).toEqual([]);
  }, 400_000);
});
