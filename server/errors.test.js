import { describeError } from './errors.js';

test("keeps an unexpected error's stack frames and drops its message", () => {
  const description = describeError(new TypeError('Cannot read install-1'));

  expect(description).toMatchObject({ status: 500, message: 'Unexpected TypeError' });
  expect(description.stackFrames[0]).toContain('errors.test.js');
  expect(JSON.stringify(description)).not.toContain('install-1');
});

test('does not report a client that disconnects during its upload as a server error', () => {
  const error = Object.assign(new Error('aborted'), { code: 'ECONNRESET' });

  expect(describeError(error).status).toBe(400);
});
