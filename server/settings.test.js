import { parseSettings } from './settings.js';

const REQUIRED_SETTINGS = { MODEL_BASE_URL: 'https://model.example/v1', MODEL_NAME: 'coach' };

const parseWith = (overrides) => parseSettings({ ...REQUIRED_SETTINGS, ...overrides });

test('defaults to loopback, an 18 s model timeout and no trusted proxy', () => {
  expect(parseWith({})).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    model: { apiKey: undefined, timeoutMs: 18_000 },
    limits: { trustedProxyCount: 0 },
  });
});

test('names every missing setting', () => {
  expect(() => parseSettings({})).toThrow('MODEL_BASE_URL is not set; MODEL_NAME is not set');
});

test('treats a blank value as unset', () => {
  expect(parseWith({ HOST: '', PORT: ' ', MODEL_API_KEY: '' })).toEqual(parseWith({}));
});

test('accepts a trailing slash after /v1', () => {
  expect(parseWith({ MODEL_BASE_URL: 'http://model:8080/v1/' }).model.baseUrl).toBe(
    'http://model:8080/v1',
  );
});

test.each([
  ['MODEL_BASE_URL', 'model.example/v1', 'must be an http or https URL'],
  ['MODEL_BASE_URL', 'ftp://model.example/v1', 'must be an http or https URL'],
  ['MODEL_BASE_URL', 'https://model.example', 'must end in /v1'],
  ['MODEL_API_KEY', 'Bearer secret', 'must be printable ASCII without spaces'],
  ['PORT', 'eighty', 'must be an integer from 0 to 65535'],
  ['PORT', '65536', 'must be an integer from 0 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'must be an integer from 0 to 10'],
  ['DAILY_MODEL_CALL_LIMIT', '0', 'must be an integer from 1 to 1000000000'],
])('rejects %s=%s by name, without quoting the value', (name, value, reason) => {
  expect(() => parseWith({ [name]: value })).toThrow(new Error(`${name} is invalid: ${reason}`));
});
