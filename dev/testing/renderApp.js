import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App.js';
import { createAppHarness } from './appHarness.js';

// Longer than any transition, and shorter than any toast.
const SETTLE_MS = 900;

/** Runs `action`, then the promises, effects and animations that follow from it. */
export async function runAndSettle(action) {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

export const mountApp = (harness) => {
  render(<App store={harness.store} />);
  return runAndSettle(() => {});
};

/** Mounts the whole app on the harness that `createAppHarness(options)` creates. */
export async function renderApp(options) {
  const harness = await createAppHarness(options);
  await mountApp(harness);
  return harness;
}

export const getButton = (name) => screen.getByRole('button', { name });

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await runAndSettle(() => {});
}

export const pressButton = (name) => pressControl('button', name);

export async function holdButton(name) {
  fireEvent(getButton(name), 'longPress');
  await runAndSettle(() => {});
}

/** Simulates `seconds` of running in the simulator mode `mode`. */
export const simulateRunning = ({ simulator }, seconds, mode = 'onPace') =>
  runAndSettle(() => {
    simulator.setMode(mode);
    return simulator.advance(seconds);
  });

/** Moves the app to `appState`. React Native's Jest preset mocks AppState and records its listeners. */
export const setAppState = (appState) =>
  runAndSettle(() => {
    AppState.currentState = appState;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
  });

/** Registers the hooks that every test of the mounted app needs. */
export function setUpAppTests() {
  beforeEach(() => {
    jest.useFakeTimers();
    AppState.currentState = 'active';
    AppState.addEventListener.mockClear();
  });
  afterEach(() => jest.clearAllTimers());
}
