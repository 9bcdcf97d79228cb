import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';
import which from 'which';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** Keeps Chromium from calling its maker. */
export const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

export const launchChromium = () =>
  chromium.launch({ executablePath: which.sync('chromium'), args: OFFLINE_FLAGS });

/** A page in a browser profile of its own. */
export async function newPage(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({ viewport: DESKTOP, locale: 'en-GB', ...options });
  context.setDefaultTimeout(20_000);
  return context.newPage();
}
