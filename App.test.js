import { screen } from '@testing-library/react-native';
import { createAppHarness, FIVE_K_RUN, withSilencedConsole } from './dev/testing/appHarness.js';
import {
  getButton,
  mountApp,
  pressButton,
  renderApp,
  runAndSettle,
  setAppState,
  setUpAppTests,
  simulateRunning,
} from './dev/testing/renderApp.js';
import { goalSlice } from './src/redux/goalSlice.js';

// Records the text of every Text element that renders.
const mockRenderedTexts = [];
jest.mock('./src/components/Text.js', () => {
  const { Text } = jest.requireActual('./src/components/Text.js');
  return {
    Text(props) {
      mockRenderedTexts.push(props.children);
      return Text(props);
    },
  };
});

setUpAppTests();

test('a database failure offers a retry that finds every run', async () => {
  const app = await createAppHarness({ runs: [FIVE_K_RUN] });
  app.isDatabaseFailing = true;
  await withSilencedConsole('warn', () => mountApp(app));
  expect(screen.getByText("Couldn't open your runs")).toBeVisible();
  app.isDatabaseFailing = false;
  await pressButton('Try again');
  expect(getButton(/^Last run/)).toBeVisible();
});

test('a render error offers a retry that finds every run', async () => {
  const app = await renderApp({ runs: [FIVE_K_RUN] });
  const loadInvalidGoal = () => app.dispatch(goalSlice.actions.goalLoaded({ distanceKm: 5n }));
  await withSilencedConsole('error', () => runAndSettle(loadInvalidGoal));
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await pressButton('Try again');
  expect(getButton(/^Last run/)).toBeVisible();
});

describe('during a run', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ runs: [FIVE_K_RUN] });
    await pressButton('Start');
    await simulateRunning(app, 100);
  });

  test('a fix renders the Run screen and not Home behind it', async () => {
    mockRenderedTexts.length = 0;
    await simulateRunning(app, 1);
    expect(mockRenderedTexts).toContain('On pace');
    for (const homeText of ['Hushpace', 'Your goal', 'Start']) {
      expect(mockRenderedTexts).not.toContain(homeText);
    }
  });

  test('nothing renders in the background', async () => {
    await setAppState('background');
    mockRenderedTexts.length = 0;
    await simulateRunning(app, 300);
    expect(mockRenderedTexts).toEqual([]);
  });

  test('the screen catches up on return to the foreground', async () => {
    await setAppState('background');
    await simulateRunning(app, 300);
    await setAppState('active');
    expect(screen.getByLabelText('Time, 6 minutes 39 seconds')).toBeVisible();
  });
});
