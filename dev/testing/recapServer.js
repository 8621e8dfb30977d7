import { startServer } from '../../server/httpServer.js';
import { parseSettings } from '../../server/settings.js';
import { startModelStandIn } from './modelStandIn.js';

const runningServers = [];

/** Starts the real recap server on loopback, in front of a model stand-in that calls `respond`. */
export async function startRecapServer({ environment, respond, modelTimeoutMs } = {}) {
  const model = await startModelStandIn(respond);
  runningServers.push(model);

  const settings = parseSettings({
    MODEL_BASE_URL: model.baseUrl,
    MODEL_NAME: 'test-model',
    PORT: '0',
    ...environment,
  });
  if (modelTimeoutMs) settings.model.timeoutMs = modelTimeoutMs;

  const logEntries = [];
  const server = await startServer({ settings, writeLog: (entry) => logEntries.push(entry) });
  runningServers.push(server);

  return { baseUrl: `http://127.0.0.1:${server.port}`, model, logEntries };
}

export async function stopRecapServers() {
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
}
