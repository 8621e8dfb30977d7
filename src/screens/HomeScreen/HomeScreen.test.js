import { screen } from '@testing-library/react-native';
import {
  createAppHarness,
  FIVE_K_RUN,
  withSilencedConsole,
} from '../../../dev/testing/appHarness.js';
import { GOAL } from '../../../dev/testing/recorderHarness.js';
import {
  getButton,
  mountApp,
  pressButton,
  renderApp,
  setAppState,
  setUpAppTests,
} from '../../../dev/testing/renderApp.js';

setUpAppTests();

test('the last run is read in words', async () => {
  await renderApp({ runs: [FIVE_K_RUN] });
  expect(
    getButton(/5.00 kilometres, 24 minutes 58 seconds, 5 minutes per kilometre, 2 seconds ahead$/),
  ).toBeVisible();
});

describe('location access', () => {
  test.each([
    ['denied', 'Location is off for Hushpace'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location services are off'],
  ])('Start checks it again, and explains %s instead of starting', async (status, title) => {
    const app = await renderApp();
    app.location.setAccess({ status });
    await pressButton('Start');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(getButton('Open settings')).toBeOnTheScreen();
    expect(app.recorder.getSnapshot()).toBeNull();
  });

  test('foreground-only access shows a warning and still starts', async () => {
    const app = await renderApp();
    app.location.setAccess({ status: 'foregroundOnly' });
    await setAppState('active');
    expect(screen.getByText('Locking the screen can stop tracking')).toBeVisible();
    await pressButton('Start');
    expect(app.location.isUpdating()).toBe(true);
  });

  test('a failure to start tracking shows a toast', async () => {
    const app = await renderApp();
    jest.spyOn(app.location, 'startUpdates').mockRejectedValue(new Error('start refused'));
    await withSilencedConsole('warn', () => pressButton('Start'));
    expect(screen.getByText(/Couldn't start tracking/)).toBeOnTheScreen();
  });
});

describe('after a kill during a run', () => {
  async function renderAfterKill(seconds) {
    const app = await createAppHarness();
    await app.recorder.start(GOAL);
    await app.simulator.advance(seconds);
    await app.restartProcess();
    await mountApp(app);
    return app;
  }

  test('Home offers to resume or finish', async () => {
    await renderAfterKill(400);
    expect(screen.getByText('Resume or finish unfinished run')).toBeVisible();
  });

  test('Resume opens the live run', async () => {
    const app = await renderAfterKill(400);
    await pressButton('Resume');
    expect(getButton('Pause')).toBeVisible();
    expect(app.location.isUpdating()).toBe(true);
  });

  test('Finish opens the summary of what was recorded', async () => {
    await renderAfterKill(402);
    await pressButton('Finish');
    expect(screen.getByLabelText('Moving time, 6 minutes 41 seconds')).toBeVisible();
  });

  test('Finish under 100 m offers to discard', async () => {
    const app = await renderAfterKill(20);
    await pressButton('Finish');
    await pressButton('Discard');
    expect(getButton('Start')).toBeVisible();
    expect(await app.database.countFinishedRuns()).toBe(0);
  });
});
