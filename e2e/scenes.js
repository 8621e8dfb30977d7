import { readFile } from 'node:fs/promises';

// Each scene starts from a first launch and calls `capture` in every state it reaches.
// `DENSE` marks a screen's densest states, which are also captured on the smallest phone.
const DENSE = { isDense: true };

async function showOnboarding(app, capture) {
  await capture('onboarding-1', DENSE);
  await app.pressButton('Next');
  await capture('onboarding-2');
  await app.pressButton('Next');
  await capture('onboarding-3');
  await app.pressButton('Set up location');
  await capture('onboarding-granted');
  await app.pressDevControls('Location access: Foreground only');
  await capture('onboarding-foreground-only', DENSE);
  await app.pressDevControls('Location access: Denied');
  await capture('onboarding-denied');
}

async function showHome(app, capture) {
  await app.completeOnboarding();
  await capture('home-no-goal', DENSE);
  await app.setGoal('Half marathon', '1:45:00');
  await capture('home-no-runs');
  await app.pressDevControls('Sample runs: 5K ahead');
  await capture('home');
  for (const access of ['Foreground only', 'Approximate', 'Services off', 'Denied']) {
    await app.pressDevControls(`Location access: ${access}`);
    await capture(`home-location-${access}`);
  }
  await app.pressButton('Start');
  await capture('home-start-blocked', DENSE);
  await app.pressButton('Open settings');
  await app.setGoal(100, '20:50:00');
  await app.pressDevControls('Sample runs: 100 km', 'Location access: Granted');
  await capture('home-100-km', DENSE);
  await app.pressButton('Start');
  await app.pressDevControls('Skip ahead: +1 km', 'Skip ahead: +30 s');
  await app.page.reload();
  await app.waitForText('Resume or finish unfinished run');
  await capture('home-unfinished-run', DENSE);
}

async function showGoal(app, capture) {
  await app.completeOnboarding();
  await app.pressButton('Set a goal');
  await capture('goal-empty');
  const inputs = {
    preset: ['Half marathon', '1:45:00'],
    custom: [12.5, '1:10:00'],
    'error-too-slow': [1, '0:45:00'],
    'error-distance-range': [250, '9:00:00'],
    'error-distance-format': [NaN, '1:00:00'],
    'error-time-zero': ['5K', '0:00:00'],
    'error-time-format': ['5K', 'x'],
    'error-too-fast': [1, '0:00:20'],
  };
  for (const [name, [distance, time]] of Object.entries(inputs)) {
    await app.enterGoal(distance, time);
    await capture(`goal-${name}`, { isDense: name === 'error-too-fast' });
  }
  await app.enterGoal('Marathon', '3:30:00');
  await capture('goal-keyboard', { isDense: true, hasKeyboard: true });
  await app.pressButton('Back');
  await capture('goal-unsaved');
}

async function showRun(app, capture) {
  await app.completeOnboarding();
  await app.setGoal('Half marathon', '1:45:00');
  await app.pressDevControls('Time: Frozen', 'Runner: Signal loss');
  await app.pressButton('Start');
  await capture('run-waiting');
  await app.pressDevControls('Skip ahead: +30 s', 'Skip ahead: +10 s');
  await capture('run-waiting-advice', DENSE);
  await app.pressDevControls('Runner: On pace', 'Skip ahead: +10 s', 'Skip ahead: +10 s');
  await capture('run-first-200-m');
  await app.holdFinish();
  await capture('run-discard-prompt', DENSE);
  await app.pressButton('Cancel');
  await app.pressDevControls('Skip ahead: +10 km', 'Skip ahead: +30 s');
  await capture('run-on-pace');
  const modes = {
    Faster: 'fast',
    Slower: 'slow',
    Stop: 'auto-paused',
    'On pace': null,
    'Signal loss': 'signal-lost',
  };
  for (const [mode, name] of Object.entries(modes)) {
    await app.pressDevControls(`Runner: ${mode}`, 'Skip ahead: +30 s');
    if (name) await capture(`run-${name}`, { isDense: name === 'signal-lost' });
  }
  await app.pressDevControls('Runner: On pace', 'Skip ahead: +30 s');
  await app.pressButton('Pause');
  await capture('run-paused');
  await capture('run-finish-held', { heldButton: 'Finish run' });
  await app.pressButton('Finish run');
  await capture('run-finish-tapped');
  await app.pressButton('Resume');
  await app.pressDevControls('Skip ahead: +10 km', 'Skip ahead: +1 km');
  await capture('run-past-goal', DENSE);
  await app.pressDevControls('Failing service: Database', 'Skip ahead: +10 s');
  await capture('run-save-failed');
}

async function showLongestRun(app, capture) {
  await app.completeOnboarding();
  await app.setGoal(100, '20:50:00');
  await app.pressButton('Start');
  await app.pressDevControls('Time: Frozen', ...Array(5).fill('Skip ahead: +10 km'));
  await capture('run-ten-hours', DENSE);
}

async function showSummaries(app, capture) {
  await app.completeOnboarding();
  const sampleSets = [
    '5K ahead',
    '5K behind',
    '5K on goal',
    'Short of 5K',
    '1 km',
    'Half',
    'Marathon',
    '100 km',
  ];
  for (const sampleSet of sampleSets) {
    await app.pressDevControls(`Sample runs: ${sampleSet}`);
    await app.openLastRun();
    await capture(`summary-${sampleSet}`, {
      isDense: ['Short of 5K', '100 km'].includes(sampleSet),
      hasShareCard: true,
    });
    await app.pressButton('Back');
  }
  await app.openLastRun();
  await app.pressDevControls('Failing service: Sharing');
  await app.pressButton('Share');
  await capture('summary-share-failed');
  await app.pressButton('Delete run');
  await capture('summary-delete');
}

async function showRecap(app, capture) {
  await app.completeOnboarding();
  await app.pressDevControls(
    'Sample runs: 3 runs',
    'Recap: Error',
    'Store and recap replies: Stalled',
  );
  await app.openLastRun();
  await app.pressButton('Recap');
  await capture('recap-loading');
  await app.pressDevControls('Store and recap replies: Normal');
  await app.waitForText('Recap needs a connection');
  await capture('recap-failed');
  await app.pressDevControls('Recap: Success');
  await app.pressButton('Retry');
  await app.page.getByText('Next time').evaluate((element) => element.scrollIntoView());
  await capture('recap', DENSE);
  await app.pressButton('Back');
  await app.pressDevControls(
    'Sample runs: 5K on goal',
    ...Array(2).fill('Entitlement: Use a free recap'),
  );
  await app.openLastRun();
  await capture('recap-none-left');
  await app.pressButton('Recap');
  await app.pressButton('Start 7-day free trial');
  await app.waitForText('Unlimited with Pro');
  await capture('recap-pro');
}

async function showHistory(app, capture) {
  await app.completeOnboarding();
  await app.pressButton('History');
  await capture('history-empty', DENSE);
  await app.pressDevControls('Sample runs: 3 runs');
  await capture('history-three-runs');
  await app.page
    .getByRole('button', { name: /kilometres/ })
    .first()
    .click({ delay: 900 });
  await capture('history-delete');
  await app.pressButton('Cancel');
  await app.pressDevControls('Sample runs: 7 runs');
  await capture('history');
  await app.swipeLeft(app.page.getByRole('button', { name: /kilometres/ }).nth(1));
  await capture('history-swiped');
  await app.pressButton(/older runs/);
  await app.pressButton('Start 7-day free trial');
  await app.pressDevControls(
    'Sample runs: 1,000 runs',
    'Sample runs: Marathon',
    'Sample runs: 100 km',
  );
  await capture('history-pro', DENSE);
}

async function showPaywall(app, capture) {
  await app.completeOnboarding();
  await app.pressButton('Settings');
  await app.pressDevControls('Store: Unreachable', 'Store and recap replies: Stalled');
  await app.pressButton(/^Hushpace Pro/);
  await capture('paywall-loading');
  await app.pressDevControls('Store and recap replies: Normal');
  await app.waitForText('Store unavailable');
  await capture('paywall-store-unavailable');
  await app.pressDevControls('Store: Reachable');
  await app.pressButton('Try again');
  await app.waitForText('Annual');
  await capture('paywall', DENSE);
  await app.pressDevControls('Purchase result: Failure', 'Store and recap replies: Stalled');
  await app.pressButton('Start 7-day free trial');
  await capture('paywall-purchasing');
  await app.pressDevControls('Store and recap replies: Normal');
  await app.waitForText("didn't go through");
  await capture('paywall-error', DENSE);
  await app.pressButton('Restore');
  await app.waitForText('Nothing to restore');
  await capture('paywall-nothing-to-restore');
  await app.pressButton('Close');
  await app.pressDevControls('Trial: Used', 'Purchase result: Pending');
  await app.pressButton(/^Hushpace Pro/);
  await app.getByRole('radio', /^Monthly/).click();
  await capture('paywall-no-trial');
  await app.pressButton('Subscribe');
  await app.waitForText('Purchase pending');
  await capture('paywall-pending');
}

async function showSettings(app, capture) {
  await app.completeOnboarding();
  await app.pressButton('Settings');
  await capture('settings', DENSE);
  for (const pageName of ['Privacy', 'Terms']) {
    await app.pressButton(pageName);
    await capture(`settings-${pageName}`);
    await app.pressButton('Back');
  }
  await app.pressButton('Delete all data');
  await capture('settings-delete', DENSE);
  await app.pressButton('Cancel');
  await app.getByRole('switch', 'Auto-pause').click();
  await app.pressButton('Restore purchases');
  await app.waitForText('Nothing to restore');
  await capture('settings-nothing-to-restore');
  await app.pressDevControls(
    'Entitlement: Bought before reinstall',
    'Location access: No notifications',
  );
  await app.pressButton('Restore purchases');
  await app.waitForText('Pro restored');
  await capture('settings-pro');
}

async function showFailures(app, capture) {
  await app.completeOnboarding();
  await app.pressDevControls('App: Render error');
  await capture('failure-render');
  await app.pressDevControls('Failing service: Database', 'App: Restart UI');
  await capture('failure-database', DENSE);
}

// The splash screen is native, so this page draws it from the same configuration.
async function showSplash({ page }, capture) {
  const { plugins } = JSON.parse(await readFile('app.json', 'utf8')).expo;
  const [, splash] = plugins.find(([name]) => name === 'expo-splash-screen');
  const source = `data:image/png;base64,${await readFile(splash.image, 'base64')}`;
  const style = `margin:0;height:100vh;display:grid;place-items:center;background:${splash.backgroundColor}`;
  await page.goto('about:blank');
  await page.setContent(
    `<body style="${style}"><img width="${splash.imageWidth}" src="${source}">`,
  );
  await capture('splash');
}

export const SCENES = {
  splash: showSplash,
  onboarding: showOnboarding,
  home: showHome,
  goal: showGoal,
  run: showRun,
  longest: showLongestRun,
  summary: showSummaries,
  recap: showRecap,
  history: showHistory,
  paywall: showPaywall,
  settings: showSettings,
  failure: showFailures,
};
