import {
  createEngineHarness,
  omitFixes,
  runFixes,
  runFor,
  runSegments,
  standFor,
} from '../../dev/testing/engineHarness.js';
import { addReceiverNoise } from '../../dev/testing/receiverNoise.js';
import { createFixes } from '../../dev/testing/syntheticRun.js';

const getAutoPauseKinds = (engine) =>
  engine.getCueKinds().filter((kind) => kind.startsWith('auto_'));

describe.each([
  ['reported speed', (speedMps) => speedMps],
  ['no reported speed', () => null],
])('auto-pause with %s', (_, reportSpeed) => {
  test('the resume comes after 3 s and is backdated, with its distance', () => {
    const engine = runSegments([runFor(60), standFor(60), runFor(3)], { reportSpeed });

    expect(engine.getCues()).toEqual([
      ['auto_pause', 65],
      ['auto_resume', 123],
    ]);
    expect(engine.getTotals()).toMatchObject({ distanceM: 210, movingSeconds: 68 });
  });

  test('a stop of 4 s does not pause', () => {
    const walk = { seconds: 30, speedMps: 1.5 };

    expect(runSegments([walk, standFor(4), walk], { reportSpeed }).getCues()).toEqual([]);
  });

  test('fourteen traffic lights raise no "Too slow" and lose no distance', () => {
    const block = [
      standFor(35),
      { seconds: 1, speedMps: 1.2 },
      { seconds: 1, speedMps: 2.4 },
      runFor(90),
    ];
    const fixes = createFixes([runFor(90), ...Array(14).fill(block).flat()], { reportSpeed });
    const engine = runFixes(addReceiverNoise(fixes));

    expect(engine.getCueKinds()).toEqual(Array(14).fill(['auto_pause', 'auto_resume']).flat());
    expect(runFixes(fixes).getTotals().distanceM).toBeCloseTo(300 + 14 * 303.6, 1);
  });

  test('walking at 0.85 m/s resumes after 15 m, backdated', () => {
    const engine = runSegments([runFor(30), standFor(60), { seconds: 40, speedMps: 0.85 }], {
      reportSpeed,
    });

    expect(engine.getCues().at(-1)).toEqual(['auto_resume', 108]);
    expect(engine.getTotals()).toMatchObject({ distanceM: 134, movingSeconds: 75 });
  });

  test.each([2, 6, 20])(
    'speed hovering between 0.4 and 1.1 m/s every %i s does not loop',
    (seconds) => {
      const cycle = [0.4, 1.1].map((speedMps) => ({ seconds, speedMps }));
      const engine = runSegments(
        [
          runFor(15),
          standFor(10),
          ...Array(120 / seconds)
            .fill(cycle)
            .flat(),
        ],
        { reportSpeed },
      );

      expect(getAutoPauseKinds(engine)).toEqual(['auto_pause', 'auto_resume']);
    },
  );

  test('a 20:00/km walk with receiver noise pauses only for its stop', () => {
    const walk = { seconds: 600, paceSecPerKm: 1200 };
    const fixes = addReceiverNoise(createFixes([walk, standFor(60), walk], { reportSpeed }));
    const engine = runFixes(fixes, { goalPaceSecPerKm: 1200 });

    expect(getAutoPauseKinds(engine)).toEqual(['auto_pause', 'auto_resume']);
  });

  test('1 m of jitter neither pauses a walk nor ends its stop', () => {
    const fixes = createFixes([{ seconds: 600, speedMps: 1.4 }, standFor(300)], { reportSpeed });
    const engine = runFixes(addReceiverNoise(fixes, { jitterM: 1 }), {
      goalPaceSecPerKm: 1000 / 1.4,
    });

    expect(getAutoPauseKinds(engine)).toEqual(['auto_pause']);
  });

  test('the clock waits at the start line without an announcement', () => {
    const engine = runSegments([standFor(60), runFor(30)], { reportSpeed });

    expect(engine.getPhrases()).toEqual([]);
    expect(engine.getTotals()).toMatchObject({ distanceM: 100, movingSeconds: 35 });
  });

  test('one jump of the position while standing does not resume', () => {
    const fixes = createFixes([
      runFor(30),
      standFor(30),
      { seconds: 2, speedMps: 10 },
      standFor(60),
    ]);
    const engine = runFixes(
      fixes.map((fix) => ({
        ...fix,
        speedMps: reportSpeed(fix.speedMps === 10 ? 0.1 : fix.speedMps),
      })),
    );

    expect(engine.getCueKinds()).toEqual(['auto_pause']);
  });
});

describe('the auto-pause setting', () => {
  const fixes = createFixes([runFor(60), standFor(60), runFor(30)]);

  test('when off, the clock runs through a stop', () => {
    const engine = runFixes(fixes, { autoPauseOn: false });

    expect(engine.getCues()).toEqual([]);
    expect(engine.getTotals()).toMatchObject({ distanceM: 300, movingSeconds: 150 });
  });

  test.each([
    [true, ['auto_resume', 90]],
    [false, ['auto_pause', 90]],
  ])('a change from %p during a stop applies at the next fix', (autoPauseOn, expectedCue) => {
    const engine = runFixes(fixes.slice(0, 90), { autoPauseOn });
    engine.autoPauseOn = !autoPauseOn;
    engine.applyBatch([fixes[90]]);

    expect(engine.getCues().at(-1)).toEqual(expectedCue);
  });
});

describe('manual pause', () => {
  const fixes = createFixes([runFor(180)]);

  test('is announced, and excludes the time and distance until Resume', () => {
    const engine = runFixes(fixes.slice(0, 61));
    engine.pause(60.5);
    engine.applyEach(fixes.slice(61, 121));
    engine.resume(120.5);
    engine.applyEach(fixes.slice(121));

    expect(engine.getPhrases()).toEqual(['Paused', 'Resumed']);
    expect(engine.getTotals().movingSeconds).toBe(120);
    expect(engine.getTotals().distanceM).toBeCloseTo(400, 1);
    expect(engine.points.filter((point) => point.paused)).toHaveLength(60);
  });

  test('overrides auto-pause until the runner resumes', () => {
    const stopFixes = createFixes([runFor(60), standFor(30), runFor(30)]);
    const engine = runFixes(stopFixes.slice(0, 80));
    engine.pause(80);
    engine.applyEach(stopFixes.slice(80));

    expect(engine.getCueKinds()).toEqual(['auto_pause', 'manual_pause']);
    expect(engine.getTotals()).toMatchObject({ distanceM: 200, movingSeconds: 65, isPaused: true });
  });

  test('Resume ends an auto-pause, which returns after 5 s more of standing', () => {
    const stopFixes = createFixes([runFor(60), standFor(60)]);
    const engine = runFixes(stopFixes.slice(0, 81));
    engine.resume(80);
    engine.applyEach(stopFixes.slice(81));

    expect(engine.getCues().slice(1)).toEqual([
      ['manual_resume', 80],
      ['auto_pause', 85],
    ]);
  });

  test('a second tap does nothing', () => {
    const engine = runFixes(fixes.slice(0, 61));
    [engine.pause, engine.pause, engine.resume, engine.resume].forEach((tap, index) =>
      tap(61 + index),
    );

    expect(engine.getCueKinds()).toEqual(['manual_pause', 'manual_resume']);
  });

  test('does nothing before the first fix', () => {
    const engine = createEngineHarness();
    engine.pause(1);

    expect(engine.getMetrics(1).status).toBe('waiting');
  });

  test('a batch delivered after the tap counts up to the tap, and speaks its split but no cue', () => {
    const surgeFixes = createFixes([runFor(280), runFor(40, -50)]);
    const engine = runFixes(surgeFixes.slice(0, 281));
    engine.pause(310);
    engine.applyBatch(surgeFixes.slice(281));

    expect(engine.getPhrases()).toEqual(['Paused', 'Kilometre 1, 4 minutes 57 seconds']);
    expect(engine.getTotals().distanceM).toBeCloseTo(1053.3, 1);
  });

  test('a batch delivered after both taps is divided at them', () => {
    const engine = runFixes(fixes.slice(0, 61));
    engine.pause(90);
    engine.resume(120);
    engine.applyBatch(fixes.slice(61));

    expect(engine.getTotals().movingSeconds).toBe(150);
    expect(engine.getTotals().distanceM).toBeCloseTo(500, 1);
  });

  test('a bus ride during a long pause without fixes adds no distance', () => {
    const rideFixes = createFixes([
      runFor(60),
      omitFixes({ seconds: 1200, speedMps: 4 }),
      runFor(30),
    ]);
    const engine = runFixes(rideFixes.slice(0, 61));
    engine.pause(60);
    engine.resume(1260);
    engine.applyEach(rideFixes.slice(61));

    expect(engine.getCueKinds()).toEqual(['manual_pause', 'manual_resume']);
    expect(engine.getTotals().movingSeconds).toBe(90);
    expect(engine.getTotals().distanceM).toBeCloseTo(300, 1);
  });

  test('a pause inside a tunnel keeps the distance that was run around it', () => {
    const tunnel = [runFor(20), standFor(60), runFor(25)].map(omitFixes);
    const tunnelFixes = createFixes([runFor(60), ...tunnel, runFor(15)]);
    const engine = runFixes(tunnelFixes.slice(0, 61));
    engine.pause(80);
    engine.resume(140);
    engine.applyEach(tunnelFixes.slice(61));

    expect(engine.getTotals()).toMatchObject({ distanceM: 400, movingSeconds: 120 });
  });

  test('finishing while paused adds no time after the tap', () => {
    const engine = runFixes(fixes.slice(0, 61));
    engine.pause(62);

    expect(engine.finish(200).totals.movingSeconds).toBe(62);
  });
});
