import { spawn, spawnSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';

import { sendCompletion, startModelStandIn } from '../dev/testing/modelStandIn.js';
import { postRecap } from '../dev/testing/recapRequests.js';

const ENTRY_PATH = require.resolve('./index.js');

const modelEvents = new EventEmitter();
let model;
let environment;

beforeEach(async () => {
  model = await startModelStandIn((response) => modelEvents.emit('request', response));
  environment = { MODEL_BASE_URL: model.baseUrl, MODEL_NAME: 'test-model', PORT: '0' };
});

afterEach(() => model.stop());

function runUntilExit(env) {
  return spawnSync(process.execPath, [ENTRY_PATH], { env, encoding: 'utf8', timeout: 30_000 });
}

test('exits with a message that names a missing setting', () => {
  expect(runUntilExit({ ...environment, MODEL_NAME: '' })).toMatchObject({
    status: 1,
    stderr: 'Cannot start the recap server: MODEL_NAME is not set\n',
  });
});

test('exits with a message when the port is in use', () => {
  expect(runUntilExit({ ...environment, PORT: new URL(model.baseUrl).port })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot start the recap server: listen EADDRINUSE.*\n$/),
  });
});

test('finishes a request in flight after SIGTERM, then exits with code 0', async () => {
  const child = spawn(process.execPath, [ENTRY_PATH], { env: environment });
  try {
    const exit = once(child, 'exit');
    const logLines = createInterface({ input: child.stdout });
    const readLogEntry = async () => JSON.parse((await once(logLines, 'line'))[0]);
    const { host, port } = await readLogEntry();
    const pendingResponse = postRecap(`http://${host}:${port}`);
    const [modelResponse] = await once(modelEvents, 'request');

    child.kill('SIGTERM');
    expect(await readLogEntry()).toMatchObject({ event: 'stopping' });
    sendCompletion(modelResponse);

    const { status, headers } = await pendingResponse;
    expect([status, headers.get('Connection')]).toEqual([200, 'close']);
    expect(await exit).toEqual([0, null]);
  } finally {
    child.kill('SIGKILL');
  }
});
