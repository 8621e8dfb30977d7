import { runFixes, runFor, runSegments, standFor } from '../../dev/testing/engineHarness.js';
import { addReceiverNoise } from '../../dev/testing/receiverNoise.js';
import { createFixes } from '../../dev/testing/syntheticRun.js';

/** One-second segments whose speed goes evenly from `fromMps` to `toMps`. */
function changeSpeed(seconds, fromMps, toMps) {
  return Array.from({ length: seconds }, (_, index) => ({
    seconds: 1,
    speedMps: fromMps + ((toMps - fromMps) * (index + 1)) / seconds,
  }));
}

const repeatSegments = (count, segments) => Array(count).fill(segments).flat();
const GOAL_SPEED_MPS = 1000 / 300;

describe('thresholds on a clean signal', () => {
  test.each([
    [-10.5, [['fast', 115]]],
    [-10, []],
    [10, []],
    [10.5, [['slow', 115]]],
    [120, [['slow', 115]]],
  ])('a change of %p s/km at second 100 raises %j', (offset, expectedCues) => {
    expect(runSegments([runFor(100), runFor(100, offset)]).getCues()).toEqual(expectedCues);
  });

  test.each([-15, -60, 60])('a change of %p s/km for only 14 s raises nothing', (offset) => {
    expect(runSegments([runFor(100), runFor(14, offset), runFor(60)]).getCues()).toEqual([]);
  });

  test.each([
    [-5, ['on_target', 150]],
    [-5.5, ['fast', 115]],
  ])(
    'after "Too fast", %p s/km from second 140 leaves %j as the last cue',
    (offset, expectedCue) => {
      const engine = runSegments([runFor(100), runFor(40, -20), runFor(60, offset)]);

      expect(engine.getCues().at(-1)).toEqual(expectedCue);
    },
  );

  test('a return of only 9 s is not "Back on target"', () => {
    const engine = runSegments([runFor(100), runFor(40, -20), runFor(9), runFor(40, -20)]);

    expect(engine.getCueKinds()).toEqual(['fast']);
  });

  test('overcorrecting to 7 s/km slow ends "Too fast"', () => {
    const engine = runSegments([runFor(100), runFor(40, -20), runFor(60, 7)]);

    expect(engine.getCueKinds()).toEqual(['fast', 'on_target']);
  });

  test.each([150, 1200])('they hold for a goal of %i s/km', (paceSecPerKm) => {
    const onPace = { seconds: 300, paceSecPerKm };
    const segments = [onPace, { seconds: 40, paceSecPerKm: paceSecPerKm + 15 }, onPace];

    expect(runSegments(segments, { goalPaceSecPerKm: paceSecPerKm }).getCues()).toEqual([
      ['slow', 315],
      ['on_target', 350],
    ]);
  });
});

describe('the state machine', () => {
  test('the first cue waits for 200 m', () => {
    expect(runSegments([runFor(100, -50)]).getCues()).toEqual([['fast', 50]]);
  });

  test('fast changes directly to slow', () => {
    expect(runSegments([runFor(100), runFor(20, -20), runFor(40, 20)]).getCues()).toEqual([
      ['fast', 115],
      ['slow', 135],
    ]);
  });

  test('a repeat within 30 s is deferred until the cooldown ends', () => {
    const engine = runSegments([runFor(100), runFor(16, -20), runFor(10), runFor(40, -20)]);

    expect(engine.getCues()).toEqual([
      ['fast', 115],
      ['on_target', 126],
      ['fast', 145],
    ]);
  });

  test('a deferred cue is not spoken once it is no longer true', () => {
    const engine = runSegments([
      runFor(100),
      runFor(16, -20),
      runFor(10),
      runFor(16, -20),
      runFor(40),
    ]);

    expect(engine.getCueKinds()).toEqual(['fast', 'on_target']);
  });

  test('pace hovering at the edge of the band gives one cue', () => {
    const engine = runSegments([
      runFor(100),
      ...repeatSegments(10, [runFor(20, 13), runFor(20, 7)]),
    ]);

    expect(engine.getCueKinds()).toEqual(['slow']);
  });

  test.each([100, 104, 108, 112, 116])(
    'a surge that starts at second %i and rounds a bend is cued on time without reported speed',
    (startSeconds) => {
      // A quarter circle from 400 m to 420 m joins two straights.
      const radiusM = 40 / Math.PI;
      const route = (distanceM) => {
        const angle = Math.min(20, Math.max(0, distanceM - 400)) / radiusM;
        return {
          northM: Math.min(distanceM, 400) + radiusM * Math.sin(angle),
          eastM: radiusM * (1 - Math.cos(angle)) + Math.max(0, distanceM - 420),
        };
      };
      const segments = [runFor(startSeconds), runFor(20, -15), runFor(12)];
      const engine = runSegments(segments, { route, reportSpeed: () => null });

      expect(engine.getCueKinds()).toEqual(['fast', 'on_target']);
    },
  );

  test('a gradual acceleration is cued within 25 s of leaving the band', () => {
    // The pace passes 4:50 /km at second 137.
    const engine = runSegments([runFor(100), ...changeSpeed(120, GOAL_SPEED_MPS, 1000 / 270)]);

    const [[kind, seconds], ...laterCues] = engine.getCues();
    expect([kind, laterCues]).toEqual(['fast', []]);
    expect(seconds).toBeGreaterThanOrEqual(137 + 15);
    expect(seconds).toBeLessThanOrEqual(137 + 25);
  });

  test('the screen shows the pace and the state of the cue', () => {
    const engine = runSegments([runFor(100), runFor(15, -15)]);

    expect(engine.events.at(-1).paceSecPerKm).toBeCloseTo(285);
    expect(engine.getMetrics(115)).toMatchObject({
      status: 'fast',
      paceSecPerKm: engine.events.at(-1).paceSecPerKm,
    });
  });
});

describe('stops', () => {
  describe.each([
    ['reported speed', {}],
    ['no reported speed', { reportSpeed: () => null }],
    ['auto-pause off', { autoPauseOn: false }],
  ])('with %s', (_, options) => {
    test.each([1, 3, 8, 60])(
      'a stop of %i s with slow braking and acceleration raises no pace cue',
      (seconds) => {
        const stop = [
          ...changeSpeed(8, GOAL_SPEED_MPS, 0),
          standFor(seconds),
          ...changeSpeed(12, 0, GOAL_SPEED_MPS),
        ];
        const engine = runSegments([runFor(100), ...stop, runFor(60)], options);

        expect(engine.getCueKinds().filter((kind) => !kind.startsWith('auto_'))).toEqual([]);
      },
    );
  });

  test('a runner who was too fast before a stop hears "Back on target" after it', () => {
    const engine = runSegments([runFor(100), runFor(40, -20), standFor(30), runFor(60)]);

    expect(engine.getCueKinds()).toEqual(['fast', 'auto_pause', 'auto_resume', 'on_target']);
  });

  test('a runner who is too slow after a stop hears it', () => {
    const engine = runSegments([runFor(100), standFor(30), runFor(40, 30)]);

    expect(engine.getCueKinds()).toEqual(['auto_pause', 'auto_resume', 'slow']);
  });
});

describe.each([
  ['reported speed', (speedMps) => speedMps],
  ['reported speed 8% low', (speedMps) => 0.92 * speedMps],
  ['no reported speed', () => null],
])('receiver noise with %s', (_, reportSpeed) => {
  const runWithNoise = (segments) =>
    runFixes(addReceiverNoise(createFixes(segments, { reportSpeed })));

  test('an hour on pace raises no cue', () => {
    expect(runWithNoise([runFor(3600)]).getCues()).toEqual([]);
  });

  test('a slow walker hears a change of pace, although single steps look like halts', () => {
    const fixes = createFixes(
      [
        { seconds: 300, paceSecPerKm: 1000 },
        { seconds: 60, paceSecPerKm: 700 },
      ],
      { reportSpeed },
    );

    expect(runFixes(addReceiverNoise(fixes), { goalPaceSecPerKm: 1000 }).getCueKinds()).toEqual([
      'fast',
    ]);
  });

  test('each of ten excursions by 30 s/km raises one cue and one return', () => {
    const engine = runWithNoise([
      runFor(200),
      ...repeatSegments(5, [runFor(60, -30), runFor(120), runFor(60, 30), runFor(120)]),
    ]);

    expect(engine.getCueKinds()).toEqual(
      Array(5).fill(['fast', 'on_target', 'slow', 'on_target']).flat(),
    );
  });
});

describe('heavy receiver noise without reported speed', () => {
  const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
  const runWithNoise = (segments, noise) =>
    runFixes(addReceiverNoise(createFixes(segments, { reportSpeed: () => null }), noise));

  test.each(SEEDS)('slowing to a walk is "Too slow" within 45 s (seed %i)', (seed) => {
    const segments = [runFor(200), { seconds: 45, speedMps: 1.2 }];
    const engine = runWithNoise(segments, { seed, driftM: 2.5 });

    expect(engine.getCueKinds().at(-1)).toBe('slow');
  });

  test('a runner who stays 20 s/km slow hears "Back on target" under 3 times an hour', () => {
    const cueKinds = SEEDS.flatMap((seed) =>
      runWithNoise([runFor(1800, 20)], { seed }).getCueKinds(),
    );
    const hours = SEEDS.length / 2;

    expect(cueKinds.filter((kind) => kind === 'on_target').length / hours).toBeLessThan(3);
  });
});

describe('conflicting sources', () => {
  test('a position that stalls for a minute at running speed is no stop and raises no cue', () => {
    const route = (distanceM) => ({
      northM: Math.min(distanceM, 1000) + Math.max(0, distanceM - 1200),
    });

    expect(runSegments([runFor(700)], { route }).getCues()).toEqual([]);
  });

  test('a reported speed that is always far off is calibrated, and coaching continues', () => {
    const engine = runSegments([runFor(100), runFor(30, 20)], {
      reportSpeed: (speedMps) => speedMps / 2,
    });

    expect(engine.getCues()).toEqual([['slow', 115]]);
  });
});
