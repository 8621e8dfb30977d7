import { createBoundedStore } from './boundedStore.js';

let store;

const countHits = (keys) => keys.map((key) => store.increment(key).totalHits);

beforeEach(() => {
  jest.useFakeTimers();
  store = createBoundedStore({ windowMs: 1000, maxKeyCount: 2 });
});

afterEach(() => jest.useRealTimers());

test('counts each key separately', () => {
  expect(countHits(['a', 'a', 'b', 'a'])).toEqual([1, 2, 1, 3]);
});

test('restarts a count one window after its first hit', () => {
  store.increment('a');
  jest.advanceTimersByTime(999);
  expect(countHits(['a', 'b'])).toEqual([2, 1]);

  jest.advanceTimersByTime(1);
  expect(countHits(['a', 'b'])).toEqual([1, 2]);
});

test('evicts the oldest counter when it is full', () => {
  countHits(['a', 'b', 'c']);

  expect(countHits(['b', 'c', 'a'])).toEqual([2, 2, 1]);
});

test('returns a count that later hits do not change', () => {
  const firstResult = store.increment('a');
  store.increment('a');

  expect(firstResult.totalHits).toBe(1);
});
