import type { Page } from 'playwright-core';
import { startApp } from '../support';
import { everyScreen, FIRST_RUN, visit, type Stop } from './stops';
import { afternoonZone, seedWeek } from './week';

interface Tour {
  viewports: { width: number; height: number }[];
  /** Runs at each stop, in each viewport. */
  look(page: Page, name: string): Promise<void>;
  /** Leaves out the stops whose names do not match. */
  only?: RegExp;
  env?: Record<string, string>;
}

/** Walks through every screen of the real app, first empty and then holding a week of meetings. */
export async function takeTour({ viewports, look, only = /./, env }: Tour) {
  const zone = afternoonZone();
  await using app = await startApp({ env: { ...env, TZ: zone } });
  const page = await app.openPage('/', { timezoneId: zone, locale: 'en-US' });

  async function walk(stops: Stop[], prepare?: () => Promise<unknown>) {
    for (const viewport of viewports) {
      await prepare?.();
      await page.setViewportSize(viewport);
      for (const stop of stops.filter(({ name }) => only.test(name))) {
        await visit(page, stop);
        await look(page, stop.name);
      }
    }
  }

  await walk(FIRST_RUN, () => app.api.updateSettings({ onboarded: false }));
  await seedWeek(app, zone);
  await walk(everyScreen());
  return { pageErrors: app.pageErrors };
}

export async function showTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (scheme) => getComputedStyle(document.documentElement).colorScheme === scheme,
    colorScheme,
  );
}
