import { MODEL_TEXT, sendCompletion, sendJson } from '../dev/testing/modelStandIn.js';
import { createRecapRequest, postRecap } from '../dev/testing/recapRequests.js';
import { startRecapServer, stopRecapServers } from '../dev/testing/recapServer.js';

async function captureModelRequest({ environment, request } = {}) {
  const { baseUrl, model } = await startRecapServer({ environment });
  await postRecap(baseUrl, request);
  return model.requests[0];
}

const respondWithContent = (content) => (response) => sendCompletion(response, { content });
const respondWithFields = (fields) =>
  respondWithContent(JSON.stringify({ ...MODEL_TEXT, ...fields }));

afterEach(stopRecapServers);

describe('the model request', () => {
  test('is a bounded chat completion with a JSON schema', async () => {
    expect(await captureModelRequest()).toMatchObject({
      url: '/v1/chat/completions',
      body: {
        model: 'test-model',
        max_tokens: 400,
        reasoning_effort: 'none',
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', schema: { required: ['comparison', 'advice'] } },
        },
      },
    });
  });

  test.each([
    ['test-key', 'Bearer test-key'],
    [undefined, undefined],
  ])('with MODEL_API_KEY=%s has Authorization: %s', async (apiKey, expectedHeader) => {
    const { headers } = await captureModelRequest({ environment: { MODEL_API_KEY: apiKey } });

    expect(headers.authorization).toBe(expectedHeader);
  });

  test('has no reasoning_effort with MODEL_REASONING_EFFORT=omit', async () => {
    const { body } = await captureModelRequest({ environment: { MODEL_REASONING_EFFORT: 'omit' } });

    expect(body).not.toHaveProperty('reasoning_effort');
  });

  test('holds no text from the client', async () => {
    const request = createRecapRequest({ installId: 'client-text', note: 'client-text' });
    request.splits[0].note = 'client-text';

    const modelRequest = await captureModelRequest({ request });

    expect(modelRequest.body.messages).toHaveLength(2);
    expect(JSON.stringify(modelRequest)).not.toContain('client-text');
  });
});

describe('the recap', () => {
  test('of a first run says that there is nothing to compare with', async () => {
    const { baseUrl } = await startRecapServer();

    const { body } = await postRecap(baseUrl, createRecapRequest({ previousRuns: [] }));

    expect(body.comparison).toBe(
      `${MODEL_TEXT.comparison} There is no earlier run to compare this one with yet.`,
    );
  });

  test('takes only its two texts from the model', async () => {
    const respond = respondWithFields({ decisiveKm: 2, model: 'other', extra: true });
    const { baseUrl } = await startRecapServer({ respond });

    const { body } = await postRecap(baseUrl);

    expect(body).toEqual({ decisiveKm: 4, ...MODEL_TEXT, model: 'test-model' });
  });

  test('is read from inside a Markdown code fence', async () => {
    const respond = respondWithContent(`\`\`\`json\n${JSON.stringify(MODEL_TEXT)}\n\`\`\``);
    const { baseUrl } = await startRecapServer({ respond });

    expect((await postRecap(baseUrl)).body).toMatchObject(MODEL_TEXT);
  });
});

describe('a model failure', () => {
  test.each([
    ['status 503', (response) => sendJson(response, 503, {}), 'status 503'],
    ['a dropped connection', (response) => response.destroy(), 'request failed'],
    ['an HTML page', (response) => response.end('<html>'), 'no chat completion'],
    ['no choices', (response) => sendJson(response, 200, { choices: [] }), 'no chat completion'],
    [
      'truncation',
      (response) => sendCompletion(response, { finishReason: 'length' }),
      'incomplete',
    ],
    ['null content', respondWithContent(null), 'content (invalid_type)'],
    ['prose', respondWithContent('Nice run!'), 'content (invalid_type)'],
    ['missing advice', respondWithFields({ advice: undefined }), 'advice (invalid_type)'],
    ['blank advice', respondWithFields({ advice: ' ' }), 'advice (too_small)'],
    ['long text', respondWithFields({ comparison: 'x'.repeat(401) }), 'comparison (too_big)'],
  ])('gives 502 and no recap for %s', async (_description, respond, expectedCause) => {
    const { baseUrl } = await startRecapServer({ respond });

    const { status, body } = await postRecap(baseUrl);

    expect(status).toBe(502);
    expect(body).toEqual({ error: expect.stringContaining(expectedCause) });
  });

  test.each([
    ['never answers', () => {}],
    ['stalls after its headers', (response) => response.write('{')],
  ])('gives 504 when the model %s', async (_description, respond) => {
    const { baseUrl } = await startRecapServer({ respond, modelTimeoutMs: 100 });

    expect((await postRecap(baseUrl)).status).toBe(504);
  });
});
