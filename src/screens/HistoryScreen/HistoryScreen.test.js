import { fireEvent, screen } from '@testing-library/react-native';
import { createNumberedRuns } from '../../../dev/testing/appHarness.js';
import {
  getButton,
  holdButton,
  pressButton,
  renderApp,
  runAndSettle,
  setUpAppTests,
} from '../../../dev/testing/renderApp.js';
import { refreshEntitlement } from '../../redux/index.js';

setUpAppTests();

async function renderHistory(runCount) {
  const app = await renderApp({ runs: createNumberedRuns(runCount) });
  await pressButton('History');
  return app;
}

const getRowName = (distanceKm) => new RegExp(`\\d{4}, ${distanceKm}.00 kilometres`);

const getListedDistances = () =>
  screen
    .getAllByRole('button', { name: /kilometres/ })
    .map((row) => Number(row.props.accessibilityLabel.match(/([\d.]+) kilometres/)[1]));

async function deleteRow(distanceKm) {
  await holdButton(getRowName(distanceKm));
  await pressButton('Delete');
}

async function buyPro() {
  await pressButton(/older run/);
  await pressButton('Start 7-day free trial');
}

test('no runs shows the empty state', async () => {
  await renderHistory(0);
  expect(screen.getByText('No runs yet')).toBeVisible();
});

test('acceptance check 7: seven runs show as the newest five and "2 older runs — Pro"', async () => {
  await renderHistory(7);
  expect(getListedDistances()).toEqual([7, 6, 5, 4, 3]);
  expect(getButton('2 older runs — Pro')).toBeVisible();
});

test('one locked run is singular', async () => {
  await renderHistory(6);
  expect(getButton('1 older run — Pro')).toBeVisible();
});

test('five runs have no locked row', async () => {
  await renderHistory(5);
  expect(screen.queryByText(/older run/)).toBeNull();
});

test('acceptance check 10: a purchase returns to History with every run', async () => {
  await renderHistory(7);
  await buyPro();
  expect(getListedDistances()).toEqual([7, 6, 5, 4, 3, 2, 1]);
});

test('acceptance check 12: a deleted run is gone from History', async () => {
  await renderHistory(3);
  await deleteRow(2);
  expect(getListedDistances()).toEqual([3, 1]);
});

test('deleting a visible run reveals the next older one', async () => {
  await renderHistory(6);
  await deleteRow(6);
  expect(getListedDistances()).toEqual([5, 4, 3, 2, 1]);
});

test('Cancel keeps the run', async () => {
  await renderHistory(1);
  await holdButton(getRowName(1));
  await pressButton('Cancel');
  expect(getListedDistances()).toEqual([1]);
});

test('Delete is a screen-reader action', async () => {
  await renderHistory(1);
  fireEvent(getButton(getRowName(1)), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(screen.getByText('Delete this run?')).toBeOnTheScreen();
});

test('the free limit holds on an open summary when Pro expires', async () => {
  const app = await renderHistory(6);
  await buyPro();
  await pressButton(getRowName(1));
  app.billing.expireSubscription();
  await runAndSettle(() => app.dispatch(refreshEntitlement()));
  expect(screen.getByText('This run is in Pro')).toBeVisible();
});
