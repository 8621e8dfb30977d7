import { runFor, runSegments, standFor } from '../../dev/testing/engineHarness.js';

describe.each([
  { signal: 'a clean signal', options: {}, slackSeconds: 0 },
  { signal: 'no reported speed', options: { reportSpeed: () => null }, slackSeconds: 3 },
  { signal: 'fixes 2 s apart', options: { intervalSeconds: 2 }, slackSeconds: 3 },
  { signal: 'fixes 0.5 s apart', options: { intervalSeconds: 0.5 }, slackSeconds: 0 },
  { signal: 'fixes 5 s apart', options: { intervalSeconds: 5 }, slackSeconds: 3 },
  { signal: 'reported speed always 0', options: { reportSpeed: () => 0 }, slackSeconds: 0 },
  { signal: 'reported speed always -1', options: { reportSpeed: () => -1 }, slackSeconds: 0 },
  {
    signal: 'reported speed 8% low',
    options: { reportSpeed: (speedMps) => 0.92 * speedMps },
    slackSeconds: 0,
  },
])('with $signal', ({ options, slackSeconds }) => {
  test.each([5, 20, 150])(
    'acceptance check 3: 3 km at goal pace ±4 s/km, alternating every %i s, speaks only three splits',
    (seconds) => {
      const segments = Array.from({ length: Math.ceil(910 / seconds) }, (_, index) =>
        runFor(seconds, index % 2 === 0 ? 4 : -4),
      );

      expect(runSegments(segments, options).getPhrases()).toEqual(
        [1, 2, 3].map((index) => expect.stringMatching(`^Kilometre ${index}, `)),
      );
    },
  );

  test.each([60, 120])(
    'acceptance check 4: 15 s/km fast for 20 s from second %i speaks "Too fast", then "Back on target"',
    (startSeconds) => {
      const engine = runSegments([runFor(startSeconds), runFor(20, -15), runFor(60)], options);

      expect(engine.getPhrases()).toEqual(['Too fast', 'Back on target']);
      const [[, fastSeconds], [, onTargetSeconds]] = engine.getCues();
      expect(fastSeconds - startSeconds).toBeGreaterThanOrEqual(15);
      expect(fastSeconds - startSeconds).toBeLessThanOrEqual(20 + slackSeconds);
      expect(onTargetSeconds - startSeconds - 20).toBeGreaterThanOrEqual(10);
      expect(onTargetSeconds - startSeconds - 20).toBeLessThanOrEqual(12 + slackSeconds);
    },
  );

  test('acceptance check 5: a 60 s stop pauses within 5 s and excludes 55 s', () => {
    const engine = runSegments([runFor(120), standFor(60), runFor(100)], options);

    expect(engine.getPhrases()).toEqual(['Paused', 'Resumed']);
    const [[, pauseSeconds]] = engine.getCues();
    expect(pauseSeconds - 120).toBeLessThanOrEqual(5 + slackSeconds);
    expect(engine.getTotals().movingSeconds).toBe(280 - 55);
  });
});
