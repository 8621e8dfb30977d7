import {
  createAppHarness,
  createNumberedRuns,
  withSilencedConsole,
} from '../../dev/testing/appHarness.js';
import { deleteRun, loadNextPage, purchaseProduct, selectVisibleRuns } from './index.js';

jest.useFakeTimers();

const RUN_COUNT = 45;
const RUN_IDS = Array.from({ length: RUN_COUNT }, (_, index) => `run-${RUN_COUNT - index}`);

let app;

beforeEach(async () => {
  app = await createAppHarness({ runs: createNumberedRuns(RUN_COUNT) });
});

const buyPro = () => app.dispatch(purchaseProduct('app.hushpace.pro.monthly'));
const getVisibleIds = () => selectVisibleRuns(app.getState()).map((run) => run.id);

test('paging reaches every run, newest first', async () => {
  await buyPro();
  await app.dispatch(loadNextPage());
  await app.dispatch(loadNextPage());
  expect(getVisibleIds()).toEqual(RUN_IDS);
});

test('overlapping page requests add the page once', async () => {
  await buyPro();
  await Promise.all([app.dispatch(loadNextPage()), app.dispatch(loadNextPage())]);
  expect(getVisibleIds()).toEqual(RUN_IDS.slice(0, 40));
});

test('deleting more than a page of runs keeps five visible', async () => {
  for (const runId of RUN_IDS.slice(0, 30)) await app.dispatch(deleteRun(runId));
  expect(getVisibleIds()).toEqual(RUN_IDS.slice(30, 35));
});

test('a failed delete keeps the run listed', async () => {
  app.isDatabaseFailing = true;
  await withSilencedConsole('warn', () => app.dispatch(deleteRun(RUN_IDS[0])));
  expect(getVisibleIds()).toContain(RUN_IDS[0]);
});

test('deleting a run clears the cached share images', async () => {
  await app.dispatch(deleteRun(RUN_IDS[0]));
  expect(app.sharing.clearImages).toHaveBeenCalledTimes(1);
});
