import { assertProductionSources } from './bundleSources.js';

test("a bundle may hold a dependency's own dev directory", () => {
  const sources = ['/index.js', '/src/runtime.js', '/node_modules/expo/src/dev/index.ts'];
  expect(() => assertProductionSources('ios', sources)).not.toThrow();
});

test('a bundle with development modules fails with their paths', () => {
  const sources = ['/index.js', '/dev/fakes/billing.js', '/e2e/flows.js'];
  expect(() => assertProductionSources('ios', sources)).toThrow(
    'The ios bundle holds development modules: /dev/fakes/billing.js, /e2e/flows.js.',
  );
});

test('a source map in an unknown path format fails', () => {
  const sources = ['index.js', 'dev/fakes/billing.js'];
  expect(() => assertProductionSources('android', sources)).toThrow('does not list the entry');
});
