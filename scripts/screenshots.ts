// Shoots every screen at three widths in both themes. After `npm run build`:
//   npx tsx scripts/screenshots.ts FOLDER [PATTERN OF SCREEN NAMES]
import { join } from 'node:path';
import { startDesktopSession } from '../e2e/desktop/support';
import { showTheme, takeTour } from '../e2e/desktop/tour';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 820, height: 1100 },
  { width: 1440, height: 900 },
];

async function shoot(folder = 'dist/screenshots', pattern = '.') {
  // With somewhere to show notifications, Home has no warning about them.
  await using desktop = await startDesktopSession();
  await desktop.startDunst();

  const { pageErrors } = await takeTour({
    viewports: VIEWPORTS,
    only: new RegExp(pattern),
    env: desktop.env,
    async look(page, name) {
      await page.mouse.move(0, 0);
      for (const colorScheme of ['light', 'dark'] as const) {
        await showTheme(page, colorScheme);
        const path = join(folder, `${name}-${page.viewportSize().width}-${colorScheme}.png`);
        await page.screenshot({ path, animations: 'disabled' });
      }
    },
  });
  if (pageErrors.length) throw new Error(pageErrors.join('\n'));
}

void shoot(...process.argv.slice(2));
