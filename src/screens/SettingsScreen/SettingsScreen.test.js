import { screen } from '@testing-library/react-native';
import { createAppHarness, FIVE_K_RUN } from '../../../dev/testing/appHarness.js';
import { GOAL } from '../../../dev/testing/recorderHarness.js';
import {
  getButton,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
  setUpAppTests,
  simulateRunning,
} from '../../../dev/testing/renderApp.js';

setUpAppTests();

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

test.each([
  ['Voice cues', ['Kilometre 1, 5 minutes']],
  ['Split announcements', ['Paused']],
  ['Auto-pause', ['Kilometre 1, 5 minutes']],
])('with "%s" off, a kilometre and a stop speak %j', async (name, expectedTexts) => {
  const app = await renderSettings();
  await pressControl('switch', name);
  await pressButton('Back');
  await pressButton('Start');
  await simulateRunning(app, 320);
  await simulateRunning(app, 20, 'stopped');
  expect(app.speech.spokenTexts).toEqual(expectedTexts);
});

test('with voice cues off, Home stops saying that silence means on pace', async () => {
  await renderSettings();
  await pressControl('switch', 'Voice cues');
  await pressButton('Back');
  expect(screen.queryByText(/Silence means/)).toBeNull();
  expect(screen.getByText(/Voice cues are off/)).toBeVisible();
});

test('"Test the voice" speaks a sample', async () => {
  const app = await renderSettings();
  await pressButton('Test the voice');
  expect(app.speech.spokenTexts).toEqual([expect.stringContaining('This is Hushpace')]);
});

test('the version is shown', async () => {
  await renderSettings();
  expect(screen.getByText('Hushpace 1.2.3')).toBeVisible();
});

test('"Restore purchases" reports its result', async () => {
  await renderSettings();
  await pressButton('Restore purchases');
  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('"Delete all data" returns to onboarding', async () => {
  await renderSettings({ runs: [FIVE_K_RUN] });
  await pressButton('Delete all data');
  await pressButton('Delete all');
  expect(screen.getByLabelText('Step 1 of 3')).toBeVisible();
});

test('"Delete all data" is unavailable during a run', async () => {
  const app = await createAppHarness();
  await app.recorder.start(GOAL);
  await app.simulator.advance(60);
  await app.restartProcess();
  await mountApp(app);
  await pressButton('Settings');
  expect(getButton('Delete all data, Finish your run first')).toBeDisabled();
});
