import { MODEL_TEXT, sendJson } from '../dev/testing/modelStandIn.js';
import { createRecapRequest, createSplits, postRecap } from '../dev/testing/recapRequests.js';
import { startRecapServer, stopRecapServers } from '../dev/testing/recapServer.js';
import { buildRecapRequest } from '../src/recap/index.js';
import { createRecapClient } from '../src/services/recap.js';

const MAX_BODY_BYTES = 64 * 1024;

const createPaddedBody = (byteCount) => JSON.stringify(createRecapRequest()).padEnd(byteCount);

afterEach(stopRecapServers);

describe('routes', () => {
  test('GET /health answers without calling the model', async () => {
    const { baseUrl, model } = await startRecapServer();

    const response = await fetch(`${baseUrl}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
    expect(model.requests).toEqual([]);
  });

  test('any other route gets 404', async () => {
    const { baseUrl } = await startRecapServer();

    expect((await fetch(`${baseUrl}/recap`)).status).toBe(404);
  });
});

describe("the app's recap client", () => {
  test.each([
    ['a 5 km run', [286, 297, 301, 318, 296], 4],
    ['a run under 1 km', [{ distanceM: 412.7, seconds: 130 }], 1],
    ['a run with a 0 s partial split', [300, 320, { distanceM: 0.4, seconds: 0 }], 2],
    ['a run without splits', [], 1],
    ['a run of 1,000 splits', [...Array(999).fill(1200), 1300], 1000],
  ])('gets a recap for %s', async (_description, splitEntries, decisiveKm) => {
    const { baseUrl } = await startRecapServer();
    const splits = createSplits(splitEntries);
    const run = { goalPaceSecPerKm: 300, distanceM: 0, movingSeconds: 0, splits };
    const { installId, previousRuns } = createRecapRequest();

    const recap = await createRecapClient({ baseUrl }).requestRecap(
      buildRecapRequest({ installId, run, previousRuns }),
    );

    expect(recap).toEqual({ decisiveKm, ...MODEL_TEXT, model: 'test-model' });
  });

  test('rejects when the server refuses', async () => {
    const { baseUrl } = await startRecapServer({
      respond: (response) => sendJson(response, 500, {}),
    });

    await expect(createRecapClient({ baseUrl }).requestRecap(createRecapRequest())).rejects.toThrow(
      'status 502',
    );
  });
});

describe('invalid input', () => {
  const [previousRun] = createRecapRequest().previousRuns;

  test.each([
    ['installId', { installId: undefined }],
    ['installId', { installId: 'two words' }],
    ['installId', { installId: 'x'.repeat(65) }],
    ['goalPaceSecPerKm', { goalPaceSecPerKm: '5:00' }],
    ['goalPaceSecPerKm', { goalPaceSecPerKm: 0 }],
    ['decisiveKm', { decisiveKm: 6 }],
    ['splits', { splits: [] }],
    ['splits', { splits: null }],
    ['splits', { splits: createSplits([300, 300, 300, 300]).reverse() }],
    ['splits.0', { splits: [null] }],
    ['splits.1.seconds', { splits: createSplits([300, -1]) }],
    ['splits.0.distanceM', { splits: createSplits([{ distanceM: 1001, seconds: 300 }]) }],
    ['previousRuns', { previousRuns: Array(6).fill(previousRun) }],
    ['previousRuns.0.movingSeconds', { previousRuns: [{ ...previousRun, movingSeconds: 1.5 }] }],
  ])('gets 400 naming %s (case %#)', async (field, overrides) => {
    const { baseUrl } = await startRecapServer();

    const { status, body } = await postRecap(baseUrl, createRecapRequest(overrides));

    expect(status).toBe(400);
    expect(body.error.split(': ')[0]).toBe(field);
  });

  test.each(['', '{"installId":', 'null', '[]'])('gets 400 for the body "%s"', async (text) => {
    const { baseUrl } = await startRecapServer();

    expect(await postRecap(baseUrl, text)).toMatchObject({
      status: 400,
      body: { error: expect.stringMatching(/^body: /) },
    });
  });
});

describe('body size', () => {
  test.each([
    [MAX_BODY_BYTES, 200],
    [MAX_BODY_BYTES + 1, 413],
  ])('a body of %i bytes gets %i', async (byteCount, expectedStatus) => {
    const { baseUrl } = await startRecapServer();

    expect((await postRecap(baseUrl, createPaddedBody(byteCount))).status).toBe(expectedStatus);
  });

  test.each([
    [MAX_BODY_BYTES, 200],
    [MAX_BODY_BYTES + 1, 413],
  ])('a chunked body of %i bytes gets %i', async (byteCount, expectedStatus) => {
    const { baseUrl } = await startRecapServer();
    const body = new Blob([createPaddedBody(byteCount)]).stream();

    const response = await fetch(`${baseUrl}/recap`, { method: 'POST', body, duplex: 'half' });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('logs', () => {
  const durationMs = expect.any(Number);

  test('hold only the status and duration of a success', async () => {
    const { baseUrl, logEntries } = await startRecapServer();

    await postRecap(baseUrl);

    expect(logEntries).toEqual([{ event: 'recap', status: 200, durationMs }]);
  });

  test('do not quote malformed input', async () => {
    const { baseUrl, logEntries } = await startRecapServer();

    await postRecap(baseUrl, '{"installId": private}');

    expect(logEntries).toEqual([
      { event: 'recap', status: 400, durationMs, message: 'body: Expected valid JSON' },
    ]);
  });

  test('do not quote a model server error that repeats the key', async () => {
    const { baseUrl, logEntries } = await startRecapServer({
      environment: { MODEL_API_KEY: 'test-key' },
      respond: (response) => sendJson(response, 401, { error: 'Incorrect key: test-key' }),
    });

    await postRecap(baseUrl);

    expect(logEntries).toEqual([
      { event: 'recap', status: 502, durationMs, message: 'The model server returned status 401' },
    ]);
  });
});
