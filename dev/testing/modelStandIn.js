import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const MODEL_TEXT = {
  comparison: 'Kilometre 4 was 18 s/km slower than goal pace.',
  advice: 'Hold the first kilometre to 5:00 /km.',
};

export function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendCompletion(
  response,
  { content = JSON.stringify(MODEL_TEXT), finishReason = 'stop' } = {},
) {
  sendJson(response, 200, {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  });
}

/**
 * Starts a chat completions server on loopback. `respond(response)` answers each request, and
 * `requests` collects their `{ url, headers, body }`.
 */
export async function startModelStandIn(respond = sendCompletion) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
