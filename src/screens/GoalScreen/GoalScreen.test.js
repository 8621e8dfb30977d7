import { fireEvent, screen } from '@testing-library/react-native';
import { withSilencedConsole } from '../../../dev/testing/appHarness.js';
import {
  getButton,
  pressButton,
  pressControl,
  renderApp,
  setUpAppTests,
} from '../../../dev/testing/renderApp.js';

setUpAppTests();

let app;

beforeEach(async () => {
  app = await renderApp({ goal: null });
  await pressButton('Set a goal');
});

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const typeDistance = (text) => typeText('Other distance in kilometres', text);
const getTimeFields = () =>
  ['hours', 'minutes', 'seconds'].map((label) => screen.getByLabelText(label).props.value);

async function enterHalfMarathon() {
  await pressControl('radio', 'Half marathon');
  typeText('hours', '1');
  typeText('minutes', '45');
  typeText('seconds', '00');
}

test('acceptance check 1: Half in 1:45:00 shows 4:59 /km', async () => {
  await enterHalfMarathon();
  expect(screen.getByLabelText(/^Target pace/)).toHaveTextContent('Target pace4:59/km');
});

test('acceptance check 2: 1 km in 0:00:20 disables Save and shows the error', () => {
  typeDistance('1');
  typeText('seconds', '20');
  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByText("That pace isn't humanly runnable")).toBeVisible();
});

test('an untouched form shows no error', () => {
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Save stores the unrounded pace and returns to Home', async () => {
  await enterHalfMarathon();
  await pressButton('Save');
  expect((await app.database.getActiveGoal()).paceSecPerKm).toBe(6300 / 21.0975);
  expect(getButton('Start')).toBeVisible();
});

test('editing starts from the saved goal', async () => {
  await enterHalfMarathon();
  await pressButton('Save');
  await pressButton('Edit goal');
  expect(screen.getByRole('radio', { name: 'Half marathon' })).toBeChecked();
  expect(getTimeFields()).toEqual(['1', '45', '00']);
});

test('90 minutes becomes 1:30 when the field loses focus', () => {
  typeText('minutes', '90');
  fireEvent(screen.getByLabelText('minutes'), 'blur');
  expect(getTimeFields()).toEqual(['1', '30', '']);
});

test('typing a distance clears the preset', async () => {
  await pressControl('radio', '5K');
  typeDistance('7');
  expect(screen.getByRole('radio', { name: '5K' })).not.toBeChecked();
});

test('a failed save reports the failure and keeps the input', async () => {
  await enterHalfMarathon();
  app.isDatabaseFailing = true;
  await withSilencedConsole('warn', () => pressButton('Save'));
  expect(screen.getByText(/Couldn't save your goal/)).toBeOnTheScreen();
  expect(getTimeFields()).toEqual(['1', '45', '00']);
});

test('Back asks before it drops typed input', async () => {
  typeDistance('12');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('12')).toBeVisible();
});

test('Leave returns to Home without saving', async () => {
  await enterHalfMarathon();
  await pressButton('Back');
  await pressButton('Leave');
  expect(screen.getByText('Set a goal to start')).toBeVisible();
});
