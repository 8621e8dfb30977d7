import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Playwright's own flags already turn off first-run setup, sync, updates and background networking.
const EXTRA_FLAGS = ['--disable-gpu', '--disable-quic'];

function findExecutable() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = (configuredPath ? [configuredPath] : EXECUTABLE_NAMES)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;

  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is "${configuredPath}", which is not an executable file.`
      : `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}

/** Resolves to a headless playwright-core browser with an empty profile. */
export async function launchChromium() {
  return chromium.launch({ executablePath: findExecutable(), args: EXTRA_FLAGS });
}
