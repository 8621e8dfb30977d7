import { createAppHarness, createNumberedRuns } from '../../dev/testing/appHarness.js';
import { freeRecapUsed } from './entitlementSlice.js';
import { deleteRun, loadRecap, purchaseProduct, requestRecap, selectRecapEntry } from './index.js';

jest.useFakeTimers();

const REPLY = { decisiveKm: 9, comparison: 'Even.', advice: 'Repeat it.', model: 'test' };

let app;

beforeEach(async () => {
  app = await createAppHarness({ runs: createNumberedRuns(8) });
});

const getUsedCount = () => app.getState().entitlement.freeRecapsUsed;
const getStatus = (runId) => selectRecapEntry(app.getState(), runId).status;

function consumeFreeRecaps(count) {
  for (let index = 0; index < count; index += 1) app.dispatch(freeRecapUsed());
}

async function getComparedDistancesKm(runId) {
  await app.dispatch(requestRecap(runId));
  const [request] = app.recap.requestRecap.mock.lastCall;
  return request.previousRuns.map((run) => run.distanceM / 1000);
}

test('the comparison uses the five runs before this one', async () => {
  expect(await getComparedDistancesKm('run-7')).toEqual([6, 5, 4, 3, 2]);
});

test('acceptance check 12: the next recap comparison excludes a deleted run', async () => {
  await app.dispatch(deleteRun('run-7'));
  expect(await getComparedDistancesKm('run-8')).toEqual([6, 5, 4, 3, 2]);
});

test("the app's decisive kilometre overrides the server's", async () => {
  app.recap.requestRecap.mockResolvedValue(REPLY);
  await app.dispatch(requestRecap('run-8'));
  expect((await app.database.getFinishedRun('run-8')).recap.decisiveKm).toBe(1);
});

test('a double tap sends one request and counts once', async () => {
  await Promise.all([app.dispatch(requestRecap('run-8')), app.dispatch(requestRecap('run-8'))]);
  expect(app.recap.requestRecap).toHaveBeenCalledTimes(1);
  expect(getUsedCount()).toBe(1);
});

test('two runs cannot share the last free recap', async () => {
  consumeFreeRecaps(2);
  await Promise.all([app.dispatch(requestRecap('run-7')), app.dispatch(requestRecap('run-8'))]);
  expect(getUsedCount()).toBe(3);
});

test('a reply for a run deleted in the meantime is not counted', async () => {
  app.recap.requestRecap.mockImplementation(async () => {
    await app.dispatch(deleteRun('run-8'));
    return REPLY;
  });
  await app.dispatch(requestRecap('run-8'));
  expect(getUsedCount()).toBe(0);
});

test.each(['timeout', 'error'])('a %s stores nothing and consumes nothing', async (mode) => {
  app.recap.setMode(mode);
  await app.dispatch(requestRecap('run-8'));
  expect((await app.database.getFinishedRun('run-8')).recap).toBeNull();
  expect(getUsedCount()).toBe(0);
});

test('a stored recap is not requested again after a restart', async () => {
  await app.dispatch(requestRecap('run-8'));
  await app.restartProcess();
  await app.dispatch(requestRecap('run-8'));
  expect(app.recap.requestRecap).toHaveBeenCalledTimes(1);
  expect(getUsedCount()).toBe(1);
});

test('a stored recap stays readable with no free recaps left', async () => {
  consumeFreeRecaps(2);
  await app.dispatch(requestRecap('run-8'));
  await app.restartProcess();
  await app.dispatch(loadRecap('run-8'));
  expect(getStatus('run-8')).toBe('ready');
});

test('acceptance check 10: Pro recaps are unlimited and leave the free three unused', async () => {
  const runIds = ['run-4', 'run-5', 'run-6', 'run-7', 'run-8'];
  await app.dispatch(purchaseProduct('app.hushpace.pro.annual'));
  for (const runId of runIds) await app.dispatch(requestRecap(runId));
  expect(runIds.map(getStatus)).toEqual(Array(5).fill('ready'));
  expect(getUsedCount()).toBe(0);
});
