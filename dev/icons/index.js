import { fileURLToPath } from 'node:url';

import { launchChromium } from '../launchChromium.js';
import { drawTrackSvg, PALETTES } from './trackSvg.js';

const BACKGROUND_COLOR = '#14307F';

// Android guarantees only a central circle of 66/108 of an adaptive icon, and crops a 200 dp splash
// image to a circle of 192 dp.
const ADAPTIVE_COVERAGE = 0.56;
const SPLASH_COVERAGE = 0.9;

const ICONS = [
  { fileName: 'icon.png', coverage: 0.85, background: BACKGROUND_COLOR },
  { fileName: 'adaptive-icon.png', coverage: ADAPTIVE_COVERAGE },
  { fileName: 'monochrome-icon.png', coverage: ADAPTIVE_COVERAGE, palette: PALETTES.monochrome },
  // At the status bar's 24 dp, three lanes would blur into one.
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    coverage: 0.96,
    palette: PALETTES.monochrome,
    hasSideLanes: false,
  },
  { fileName: 'splash-icon.png', coverage: SPLASH_COVERAGE },
];

async function renderIcon(page, { fileName, sizePx = 1024, background = 'none', ...trackOptions }) {
  const svg = drawTrackSvg({ sizePx, ...trackOptions });
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<body style="margin: 0; background: ${background}">${svg}</body>`);

  // Chromium writes no alpha channel for an opaque page, which the App Store requires of icon.png.
  const path = fileURLToPath(new URL(`../../assets/${fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
  console.log(`Wrote assets/${fileName}`);
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const icon of ICONS) await renderIcon(page, icon);
} finally {
  await browser.close();
}
