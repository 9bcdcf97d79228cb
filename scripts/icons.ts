// Draws the app's icons into assets/. Run `npx tsx scripts/icons.ts`; it needs Chromium.
import { chromium } from 'playwright-core';
import which from 'which';
import { lightColors as ink } from '../src/ui/design/tokens';

const RULE = '#B4CBD6';
const TICK = 'M430 600 L550 720 L810 420';
const stroke = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

// It runs on past the 1024 square, since Android shows only the middle of an adaptive icon.
const page = `
  <rect x="-300" y="-300" width="1624" height="1624" fill="#FFF3B0"/>
  ${[420, 580, 740, 900, 1060].map((y) => stroke(`M-300 ${y} H1324`, RULE, 14)).join('')}
  ${stroke('M250 0 V1324', '#DC7468', 16)}
  <rect x="-300" y="-300" width="1624" height="550" fill="${ink.binding}"/>
  ${stroke(TICK, ink.pen, 84)}`;

const scaled = (art: string, scale: number) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${art}</g>`;

const roundedPage = `
  <clipPath id="round"><rect width="1024" height="1024" rx="200"/></clipPath>
  <g clip-path="url(#round)">${page}</g>`;

const silhouette = `
  <rect x="122" y="82" width="780" height="860" rx="110" fill="none" stroke="#fff" stroke-width="84"/>
  <rect x="122" y="82" width="780" height="200" rx="60" fill="#fff"/>
  ${stroke('M340 610 L465 735 L695 470', '#fff', 96)}`;

const ICONS: [name: string, size: number, art: string][] = [
  ['icon', 1024, page],
  ['adaptive-icon', 1024, scaled(page, 0.67)],
  ['monochrome-icon', 1024, scaled(silhouette, 0.46)],
  ['notification-icon', 96, silhouette],
  ['splash-icon', 512, scaled(roundedPage, 0.66)],
  ['desktop-icon', 256, scaled(roundedPage, 0.9)],
  ['favicon', 96, roundedPage],
];

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  const tab = await browser.newPage();
  for (const [name, size, art] of ICONS) {
    await tab.setContent(`<svg viewBox="0 0 1024 1024" width="${size}">${art}</svg>`);
    await tab.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
