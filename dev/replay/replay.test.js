import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { runFor, standFor, toTimeMs } from '../testing/engineHarness.js';
import { createFixes } from '../testing/syntheticRun.js';

const recording = { goalPaceSecPerKm: 300, fixes: createFixes([runFor(330), standFor(30)]) };

let directory;
beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'hushpace-replay-'));
  writeFileSync(join(directory, 'run.json'), JSON.stringify(recording));
});
afterAll(() => rmSync(directory, { recursive: true }));

// As under npm: the working directory is the project root, and INIT_CWD is the user's.
const runReplay = (...args) =>
  spawnSync(process.execPath, [resolve('dev/replay/index.js'), ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });

test('--json prints one line per file', () => {
  const { stdout, status } = runReplay('--json', 'run.json', join(directory, 'run.json'));

  const expectedResult = {
    distanceM: 1100,
    movingSeconds: 335,
    acceptedFixCount: 361,
    splits: [
      { index: 1, distanceM: 1000, seconds: 300 },
      { index: 2, distanceM: 100, seconds: 35 },
    ],
    events: [
      { t: toTimeMs(300), kind: 'split' },
      { t: toTimeMs(335), kind: 'auto_pause' },
    ],
    utterances: [
      { t: toTimeMs(300), text: 'Kilometre 1, 5 minutes' },
      { t: toTimeMs(335), text: 'Paused' },
    ],
  };
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(results).toEqual([expectedResult, expectedResult]);
  expect(status).toBe(0);
});

test('without --json it prints the totals, a timeline and a split table', () => {
  const { stdout } = runReplay('run.json');

  expect(stdout).toContain('1.10 km in 5:35, 5:05 /km (goal 5:00 /km), 361 of 361 fixes accepted');
  expect(stdout).toMatch(/5:00 +Kilometre 1, 5 minutes\n +5:35 +Paused/);
  expect(stdout).toMatch(/2 +100 +0:35 +5:50/);
});

test.each([
  ['invalid JSON', '<gpx>\n</gpx>', /not valid JSON/],
  ['an array', '[]', /top level: .*expected object/],
  [
    'no goal pace',
    JSON.stringify({ fixes: recording.fixes }),
    /goalPaceSecPerKm: .*expected number/,
  ],
  ['no fixes', JSON.stringify({ ...recording, fixes: [] }), /fixes: Too small/],
  [
    'a latitude as text',
    JSON.stringify({ ...recording, fixes: [{ ...recording.fixes[0], lat: '48' }] }),
    /fixes\[0\]\.lat: .*received string/,
  ],
])('a file with %s gets one line that names it and the cause', (_, text, expectedCause) => {
  writeFileSync(join(directory, 'bad.json'), text);
  const { stdout, stderr, status } = runReplay('bad.json');

  expect(stderr).toMatch(/^bad\.json: .*\n$/);
  expect(stderr).toMatch(expectedCause);
  expect({ stdout, status }).toEqual({ stdout: '', status: 1 });
});

test('a missing file fails the command, and the other files are still replayed', () => {
  const { stdout, stderr, status } = runReplay('--json', 'missing.json', 'run.json');

  expect(stderr).toMatch(/^missing\.json: .*no such file.*\n$/);
  expect(JSON.parse(stdout).distanceM).toBe(1100);
  expect(status).toBe(1);
});

test.each([
  [[], /no FILE given/],
  [['--jsno', 'run.json'], /Unknown option '--jsno'/],
])('the arguments %j are refused', (args, expectedCause) => {
  const { stderr, status } = runReplay(...args);

  expect(stderr).toMatch(expectedCause);
  expect(status).toBe(1);
});
