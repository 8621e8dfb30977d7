// Usage: npm run screenshots [-- SCENE...]
import path from 'node:path';
import pLimit from 'p-limit';
import { launchChromium } from '../dev/launchChromium.js';
import { openApp } from './appDriver.js';
import { startPreviewServer } from './previewServer.js';
import { SCENES } from './scenes.js';

const OUTPUT_DIRECTORY = 'screenshots';
const CONCURRENT_SCENE_COUNT = 3;
const SETTLE_MS = 800;
const PARTIAL_HOLD_MS = 750;
const HIDE_DEV_TAB = '[aria-label="Open dev panel"] { visibility: hidden; }';

const REGULAR_PHONE = { width: 390, height: 844, top: 47, bottom: 34, keyboardHeight: 290 };
const SMALL_PHONE = { width: 320, height: 568, top: 20, bottom: 0, keyboardHeight: 216 };

// A browser has no on-screen keyboard, so the viewport shrinks by the keyboard's height.
async function emulatePhone(page, session, phone, hasKeyboard) {
  const height = phone.height - (hasKeyboard ? phone.keyboardHeight : 0);
  const insets = { top: phone.top, bottom: hasKeyboard ? 0 : phone.bottom };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width: phone.width, height });
}

// A screenshot can take longer than the hold, so the page's clock stops part of the way through.
async function captureDuringHold(page, button, takeScreenshot) {
  await button.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.mouse.down();
  await page.clock.runFor(PARTIAL_HOLD_MS);
  await takeScreenshot();
  await page.mouse.move(0, 0);
  await page.mouse.up();
  await page.clock.resume();
}

async function createCapture({ page, getByRole, pressButton }) {
  const session = await page.context().newCDPSession(page);
  await emulatePhone(page, session, REGULAR_PHONE);

  return async function captureState(
    name,
    { isDense, hasKeyboard, hasShareCard, heldButton } = {},
  ) {
    const getPath = (suffix) =>
      path.join(OUTPUT_DIRECTORY, `${name}-${suffix}.png`.toLowerCase().replaceAll(' ', '-'));
    const variants = [
      { suffix: 'light', colorScheme: 'light', phone: REGULAR_PHONE },
      { suffix: 'dark', colorScheme: 'dark', phone: REGULAR_PHONE },
      ...(isDense ? [{ suffix: 'small', colorScheme: 'light', phone: SMALL_PHONE }] : []),
    ];
    for (const { suffix, colorScheme, phone } of variants) {
      await emulatePhone(page, session, phone, hasKeyboard);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      const takeScreenshot = () => page.screenshot({ path: getPath(suffix), style: HIDE_DEV_TAB });
      if (heldButton)
        await captureDuringHold(page, getByRole('button', heldButton), takeScreenshot);
      else await takeScreenshot();
    }
    await emulatePhone(page, session, REGULAR_PHONE);
    if (hasShareCard) {
      const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share')]);
      await download.saveAs(getPath('card'));
    }
  };
}

const sceneNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SCENES);
const unknownName = sceneNames.find((name) => !Object.hasOwn(SCENES, name));
if (unknownName) {
  console.error(`Unknown scene "${unknownName}". Expected: ${Object.keys(SCENES).join(', ')}.`);
  process.exit(1);
}

const browser = await launchChromium();
// A development bundle would cover the failure screens with its error overlay.
const server = await startPreviewServer(['--no-dev']);
try {
  const runLimited = pLimit(CONCURRENT_SCENE_COUNT);
  const captureScene = async (name) => {
    const app = await openApp(browser, server.url, { deviceScaleFactor: 2 });
    await SCENES[name](app, await createCapture(app));
    await app.close();
    console.log(`${name}: written to ${OUTPUT_DIRECTORY}/`);
  };
  await Promise.all(sceneNames.map((name) => runLimited(captureScene, name)));
} finally {
  await browser.close();
  server.stop();
}
