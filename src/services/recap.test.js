import { createRecapRequest } from '../../dev/testing/recapRequests.js';
import { createRecapClient } from './recap.js';

const BASE_URL = 'https://recap.example';
const RECAP = { decisiveKm: 4, comparison: 'Steady.', advice: 'Start slower.', model: 'test' };

const createPendingPromise = () => new Promise(() => {});
const createResponse = (status, readJson) => ({ status, ok: status === 200, json: readJson });
const requestRecap = (baseUrl = BASE_URL) =>
  createRecapClient({ baseUrl }).requestRecap(createRecapRequest());

let fetchMock;

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest.spyOn(globalThis, 'fetch');
  fetchMock.mockResolvedValue(createResponse(200, async () => RECAP));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('posts the request as JSON without cookies, and resolves to the recap', async () => {
  await expect(requestRecap()).resolves.toEqual(RECAP);

  const [url, options] = fetchMock.mock.calls[0];
  expect(url).toBe('https://recap.example/recap');
  expect(options).toMatchObject({ method: 'POST', credentials: 'omit' });
  expect(JSON.parse(options.body)).toEqual(createRecapRequest());
});

test('accepts a baseUrl with a path and a trailing slash', async () => {
  await requestRecap('https://recap.example/api/');

  expect(fetchMock.mock.calls[0][0]).toBe('https://recap.example/api/recap');
});

test('rejects without a request when baseUrl is not set', async () => {
  await expect(requestRecap('')).rejects.toThrow('baseUrl is not set');
  expect(fetchMock).not.toHaveBeenCalled();
});

test('rejects when the network fails', async () => {
  fetchMock.mockRejectedValue(new Error('fetch failed'));

  await expect(requestRecap()).rejects.toThrow('fetch failed');
});

test.each([400, 413, 429, 502, 504])('rejects status %i', async (status) => {
  fetchMock.mockResolvedValue(createResponse(status, async () => RECAP));

  await expect(requestRecap()).rejects.toThrow(`status ${status}`);
});

test("rejects a captive portal's HTML page", async () => {
  fetchMock.mockResolvedValue(createResponse(200, async () => JSON.parse('<html>')));

  await expect(requestRecap()).rejects.toThrow(SyntaxError);
});

test.each([
  ['advice', undefined],
  ['advice', '  '],
  ['comparison', 'x'.repeat(401)],
  ['decisiveKm', 0],
])('rejects a reply with an invalid %s (case %#)', async (field, value) => {
  fetchMock.mockResolvedValue(createResponse(200, async () => ({ ...RECAP, [field]: value })));

  await expect(requestRecap()).rejects.toThrow(field);
});

// Neither mock reacts to the abort signal, like the body read of Expo's fetch on Android.
test.each([
  ['headers', createPendingPromise],
  ['body', async () => createResponse(200, createPendingPromise)],
])('aborts and rejects after 20 s without the response %s', async (_part, fetchImplementation) => {
  fetchMock.mockImplementation(fetchImplementation);
  const handleRejection = jest.fn();
  requestRecap().catch(handleRejection);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(handleRejection).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleRejection).toHaveBeenCalledWith(new Error('POST /recap timed out after 20000 ms'));
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

test('leaves no timer running after a reply', async () => {
  await requestRecap();

  expect(jest.getTimerCount()).toBe(0);
});
