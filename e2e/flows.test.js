import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { launchChromium } from '../dev/launchChromium.js';
import { openApp } from './appDriver.js';
import { startPreviewServer } from './previewServer.js';

// A PNG file holds its width and height at these byte offsets.
const getPngSize = (bytes) => ({ width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) });

describe('the preview in Chromium', () => {
  let browser;
  let server;
  let app;

  before(async () => {
    browser = await launchChromium();
    server = await startPreviewServer();
  });

  after(async () => {
    server?.stop();
    await browser?.close();
  });

  /** Registers a test that starts on Home after a first launch and fails on any console error. */
  function testFlow(title, runFlow) {
    test(title, async () => {
      app = await openApp(browser, server.url);
      try {
        await app.completeOnboarding();
        await runFlow();
        assert.deepEqual(app.consoleErrors, []);
      } finally {
        await app.close();
      }
    });
  }

  async function startRun(distance, time) {
    await app.setGoal(distance, time);
    await app.pressDevControls('Time: Frozen');
    await app.pressButton('Start');
    await app.waitForText('Waiting for GPS');
  }

  const runFor = (mode, ...skips) =>
    app.pressDevControls(`Runner: ${mode}`, ...skips.map((skip) => `Skip ahead: ${skip}`));

  const getHistoryRows = () => app.page.getByRole('button', { name: /\d{4}, [\d.]+ kilometres/ });

  testFlow('a first run of 3 km with a surge and a stop is spoken, stored and shared', async () => {
    await startRun(3, '0:15:00');
    await runFor('On pace', '+1 km', '+30 s');
    await runFor('Faster', '+30 s');
    await app.waitForText('Ease off by 18 s/km');
    await runFor('On pace', '+30 s');
    await runFor('Stop', '+30 s', '+30 s');
    await app.waitForText('Auto-paused');
    await runFor('On pace', '+1 km', '+1 km');
    await app.holdFinish();
    await app.waitForText(/\d s behind goal/);
    assert.deepEqual(await app.getSpokenTexts(), [
      'Kilometre 1, 5 minutes',
      'Too fast',
      'Back on target',
      'Paused',
      'Resumed',
      'Kilometre 2, 5 minutes 3 seconds',
      'Kilometre 3, 5 minutes',
    ]);

    await app.page.reload();
    await app.pressButton(/^Last run.* 3\.\d\d kilometres/);
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.pressButton('Share'),
    ]);
    assert.deepEqual(getPngSize(await readFile(await download.path())), {
      width: 1080,
      height: 1350,
    });
  });

  testFlow('a marathon with stops and a tunnel speaks 42 splits and no pace cue', async () => {
    await startRun('Marathon', '3:30:00');
    for (const interruption of ['Stop', 'Signal loss', 'Stop', 'Stop']) {
      await runFor('On pace', '+10 km');
      await runFor(interruption, '+30 s', '+30 s');
    }
    await runFor('On pace', '+1 km', '+1 km', '+30 s');
    await app.holdFinish();
    await app.waitForText(/1[45] s behind goal/);
    const spokenTexts = await app.getSpokenTexts();
    const splitIndexes = spokenTexts.flatMap((text) => text.match(/(?<=^Kilometre )\d+/) ?? []);
    assert.deepEqual(
      splitIndexes.map(Number),
      Array.from({ length: 42 }, (_, index) => index + 1),
    );
    assert.deepEqual(
      spokenTexts.filter((text) => !text.startsWith('Kilometre')),
      [
        'Paused',
        'Resumed',
        'GPS signal lost',
        'GPS is back',
        'Paused',
        'Resumed',
        'Paused',
        'Resumed',
      ],
    );
  });

  testFlow('typing 14500 fills the time fields', async () => {
    await app.pressButton('Set a goal');
    await app.getByRole('radio', 'Half marathon').click();
    await app.getByRole('textbox', 'hours').click();
    await app.page.keyboard.type('14500', { delay: 100 });
    await app.getByRole('group', 'Target pace, 4 minutes 59 seconds per kilometre').waitFor();
  });

  testFlow('a run killed halfway resumes and repeats no split', async () => {
    await startRun('5K', '0:25:00');
    await runFor('On pace', '+1 km', '+30 s');
    await app.page.reload();
    await app.waitForText('Resume or finish unfinished run');
    await app.pressDevControls('Time: Frozen');
    await app.pressButton('Resume');
    await app.getByRole('button', 'Pause').waitFor();
    await runFor('On pace', '+1 km');
    await app.waitForText('Split · km 2');
    const spokenSplits = (await app.getSpokenTexts()).filter((text) =>
      text.startsWith('Kilometre'),
    );
    assert.match(spokenSplits.join('\n'), /^Kilometre 2, [^\n]+$/);
  });

  testFlow(
    'a fourth recap leads through a purchase to the recap and the full history',
    async () => {
      await app.pressDevControls('Sample runs: 7 runs', 'Recap: Error');
      await app.pressButton('History');
      await getHistoryRows().first().click();
      await app.pressButton('Recap');
      await app.waitForText('Recap needs a connection');
      await app.pressDevControls('Recap: Success');
      for (const [index, buttonName] of ['Retry', 'Recap', 'Recap'].entries()) {
        await app.pressButton(buttonName);
        await app.waitForText(/Kilometre \d+ decided it/);
        await app.pressButton('Back');
        await getHistoryRows()
          .nth(index + 1)
          .click();
      }
      await app.waitForText('No free recaps left');
      await app.pressButton('Recap');
      await app.pressButton('Start 7-day free trial');
      await app.pressButton('Recap');
      await app.waitForText(/Kilometre \d+ decided it/);
      await app.pressButton('Back');
      await getHistoryRows().nth(6).waitFor();
    },
  );

  testFlow('a swipe deletes a run from History', async () => {
    await app.pressDevControls('Sample runs: 5K ahead');
    await app.pressButton('History');
    await app.swipeLeft(getHistoryRows());
    await app.page.getByText('Delete', { exact: true }).click();
    await app.pressButton('Delete');
    await app.waitForText('No runs yet');
  });

  testFlow('"Delete all data" leaves a first launch', async () => {
    await app.setGoal('5K', '0:25:00');
    await app.pressDevControls('Sample runs: 3 runs');
    await app.pressButton('Settings');
    await app.pressButton('Delete all data');
    await app.pressButton('Delete all');
    await app.completeOnboarding();
    await app.waitForText('Set a goal to start');
    await app.pressButton('History');
    await app.waitForText('No runs yet');
  });
});
