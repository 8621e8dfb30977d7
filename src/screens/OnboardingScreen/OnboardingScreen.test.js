import { screen } from '@testing-library/react-native';
import {
  mountApp,
  pressButton,
  renderApp,
  setAppState,
  setUpAppTests,
} from '../../../dev/testing/renderApp.js';

setUpAppTests();

let app;

beforeEach(async () => {
  app = await renderApp({ onboarded: false, goal: null });
  await pressButton('Next');
  await pressButton('Next');
});

async function answerPrompts(status) {
  app.location.setAccess({ status });
  await pressButton('Set up location');
}

test.each([
  ['granted', "You're ready to run"],
  ['foregroundOnly', 'Locking the screen can stop tracking'],
  ['approximate', 'Precise location is off'],
  ['denied', 'Location is off for Hushpace'],
])('the answer %s is explained', async (status, title) => {
  await answerPrompts(status);
  expect(screen.getByText(title)).toBeVisible();
});

test('a denial still leads to Home', async () => {
  await answerPrompts('denied');
  await pressButton('Continue');
  expect(screen.getByText('Set a goal to start')).toBeVisible();
});

test('access is checked again on return from settings', async () => {
  await answerPrompts('denied');
  await pressButton('Open settings');
  await setAppState('active');
  expect(screen.getByText("You're ready to run")).toBeVisible();
});

test('the next launch opens on Home', async () => {
  await answerPrompts('granted');
  await pressButton('Continue');
  screen.unmount();
  await app.restartProcess();
  await mountApp(app);
  expect(screen.getByText('Set a goal to start')).toBeVisible();
});
