import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { withSilencedConsole } from '../../../dev/testing/appHarness.js';
import { listNonEmptyTables } from '../../../dev/testing/sqlJsConnection.js';
import {
  getButton,
  holdButton,
  mountApp,
  pressButton,
  renderApp,
  runAndSettle,
  setUpAppTests,
  simulateRunning,
} from '../../../dev/testing/renderApp.js';

setUpAppTests();

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let app;

beforeEach(async () => {
  addBackListener.mockClear();
  app = await renderApp({ goal: { distanceKm: 2, targetSeconds: 600, paceSecPerKm: 300 } });
  await pressButton('Start');
});

const expectStatus = (name) => expect(screen.getByRole('heading', { name })).toBeVisible();

describe('before the first accurate fix', () => {
  test('the clock does not start', async () => {
    await simulateRunning(app, 20, 'signalLost');
    expectStatus('Waiting for GPS');
    expect(screen.getByLabelText('Time, 0 seconds')).toBeVisible();
  });

  test('advice appears after 30 s', async () => {
    await simulateRunning(app, 29, 'signalLost');
    expect(screen.queryByRole('alert')).toBeNull();
    await simulateRunning(app, 1, 'signalLost');
    expect(screen.getByRole('alert')).toHaveTextContent(/out into the open/);
  });

  test('Cancel leaves no run', async () => {
    await pressButton('Cancel');
    expect(getButton('Start')).toBeVisible();
    expect(await listNonEmptyTables(app.connection)).toEqual(['goals']);
  });
});

test('the first 200 m do not claim to be on pace', async () => {
  await simulateRunning(app, 30);
  expectStatus('Settling in');
});

test('a run under 100 m can be saved from the discard prompt', async () => {
  await simulateRunning(app, 20);
  await holdButton('Finish run');
  await pressButton('Save anyway');
  expect(await app.database.countFinishedRuns()).toBe(1);
});

describe('after the first kilometre', () => {
  beforeEach(() => simulateRunning(app, 331));

  test.each([
    ['onPace', 'On pace', 'Hold it here'],
    ['faster', 'Too fast', 'Ease off by 18 s/km'],
    ['slower', 'Too slow', 'Pick up by 20 s/km'],
    ['stopped', 'Auto-paused', 'Start running to carry on'],
    ['signalLost', 'GPS signal lost', /The clock runs on/],
  ])('a runner in mode %s sees "%s"', async (mode, status, hint) => {
    await simulateRunning(app, 40, mode);
    expectStatus(status);
    expect(screen.getByText(hint)).toBeVisible();
  });

  test('the displayed split is the spoken split', () => {
    expect(app.speech.spokenTexts).toEqual(['Kilometre 1, 5 minutes']);
    expect(screen.getByLabelText('Split · km 1, 5 minutes')).toHaveTextContent(/5:00$/);
  });

  test('the gap to the goal and the distance to go are live', async () => {
    await simulateRunning(app, 100, 'slower');
    expect(screen.getByText('6 s behind')).toBeVisible();
    expect(screen.getByText('0.59 km to go')).toBeVisible();
  });

  test('recording continues past the goal distance', async () => {
    await simulateRunning(app, 400);
    expect(screen.getByText('Goal reached in 10:00')).toBeVisible();
    expect(screen.getByLabelText('Distance, 2.43 kilometres')).toBeVisible();
  });

  test('Pause holds until Resume', async () => {
    await pressButton('Pause');
    await simulateRunning(app, 30);
    expectStatus('Paused');
    await pressButton('Resume');
    expectStatus('On pace');
  });

  test('a tap on Finish only explains the hold', async () => {
    await pressButton('Finish run');
    expect(screen.getByRole('alert')).toHaveTextContent(/Press and hold/);
    expect(app.recorder.getSnapshot()).not.toBeNull();
  });

  test('holding Finish opens the summary, with Home behind it', async () => {
    await holdButton('Finish run');
    expect(getButton('Share')).toBeVisible();
    await pressButton('Back');
    expect(getButton(/^Last run/)).toBeVisible();
  });

  test('a screen reader finishes without a hold', async () => {
    await runAndSettle(() =>
      fireEvent(getButton('Finish run'), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      }),
    );
    expect(getButton('Share')).toBeVisible();
  });

  test('the screen stays awake until the run ends', async () => {
    expect(app.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(app.keepAwake.deactivate).not.toHaveBeenCalled();
    await holdButton('Finish run');
    expect(app.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('the back button does not leave the screen', async () => {
    const [[, handleBackPress]] = addBackListener.mock.calls;
    await runAndSettle(handleBackPress);
    expectStatus('On pace');
  });

  test('a restarted UI opens the live run without a prompt', async () => {
    screen.unmount();
    await mountApp(app);
    expectStatus('On pace');
  });

  test('a failed write is reported', async () => {
    app.isDatabaseFailing = true;
    await withSilencedConsole('warn', () => simulateRunning(app, 5));
    expect(screen.getByRole('alert')).toHaveTextContent(/Saving failed/);
  });

  test('a failed Finish keeps the run on screen', async () => {
    app.isDatabaseFailing = true;
    await withSilencedConsole('warn', () => holdButton('Finish run'));
    expect(screen.getByText(/Couldn't save your run/)).toBeOnTheScreen();
    expectStatus('On pace');
  });
});
