import { createRecapRequest, postRecap } from '../../dev/testing/recapRequests.js';
import { startRecapServer, stopRecapServers } from '../../dev/testing/recapServer.js';

/** Sends the requests one at a time to a new server, and resolves to their statuses. */
async function collectStatuses(environment, requests) {
  const { baseUrl } = await startRecapServer({ environment });
  const statuses = [];
  for (const { forwardedFor, ...overrides } of requests) {
    const headers = forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {};
    statuses.push((await postRecap(baseUrl, createRecapRequest(overrides), headers)).status);
  }
  return statuses;
}

afterEach(stopRecapServers);

test('limits each install id separately', async () => {
  const requests = [{ installId: 'a' }, { installId: 'a' }, { installId: 'b' }];

  expect(await collectStatuses({ DAILY_INSTALL_LIMIT: '1' }, requests)).toEqual([200, 429, 200]);
});

test('limits an address across install ids', async () => {
  const requests = [{ installId: 'a' }, { installId: 'b' }];

  expect(await collectStatuses({ DAILY_ADDRESS_LIMIT: '1' }, requests)).toEqual([200, 429]);
});

test('ignores X-Forwarded-For by default', async () => {
  const requests = [{ forwardedFor: '192.0.2.1' }, { forwardedFor: '192.0.2.2' }];

  expect(await collectStatuses({ DAILY_ADDRESS_LIMIT: '1' }, requests)).toEqual([200, 429]);
});

test('limits by the address that a trusted proxy appended', async () => {
  const environment = { DAILY_ADDRESS_LIMIT: '1', TRUSTED_PROXY_COUNT: '1' };
  const requests = [
    { forwardedFor: '192.0.2.1' },
    { forwardedFor: '192.0.2.2' },
    { forwardedFor: '198.51.100.9, 192.0.2.1' },
  ];

  expect(await collectStatuses(environment, requests)).toEqual([200, 200, 429]);
});

test('makes no more model calls than the cap under concurrent requests', async () => {
  const { baseUrl, model } = await startRecapServer({
    environment: { DAILY_MODEL_CALL_LIMIT: '3' },
  });

  const responses = await Promise.all(
    ['a', 'b', 'c', 'd', 'e'].map((installId) =>
      postRecap(baseUrl, createRecapRequest({ installId })),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429]);
  expect(model.requests).toHaveLength(3);
});

test('does not count an invalid request against the model cap', async () => {
  const requests = [{ splits: [] }, { padding: 'x'.repeat(70_000) }, {}];

  expect(await collectStatuses({ DAILY_MODEL_CALL_LIMIT: '1' }, requests)).toEqual([400, 413, 200]);
});

test('does not count a request over the install limit against the model cap', async () => {
  const environment = { DAILY_INSTALL_LIMIT: '1', DAILY_MODEL_CALL_LIMIT: '2' };
  const requests = [{ installId: 'a' }, { installId: 'a' }, { installId: 'b' }];

  expect(await collectStatuses(environment, requests)).toEqual([200, 429, 200]);
});

test('names the limit and says when to retry', async () => {
  const { baseUrl } = await startRecapServer({ environment: { DAILY_INSTALL_LIMIT: '1' } });
  await postRecap(baseUrl);

  const { headers, body } = await postRecap(baseUrl);

  expect(body).toEqual({ error: 'The daily limit per install id is reached' });
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('does not reveal how much of the model cap is left', async () => {
  const { baseUrl } = await startRecapServer();

  const { headers } = await postRecap(baseUrl);

  expect([...headers.keys()].filter((name) => name.startsWith('ratelimit'))).toEqual([]);
});
