import { getPhrase } from './phrases.js';

test.each([
  [298, 'Kilometre 3, 4 minutes 58 seconds'],
  [301, 'Kilometre 3, 5 minutes 1 second'],
  [300, 'Kilometre 3, 5 minutes'],
  [119, 'Kilometre 3, 1 minute 59 seconds'],
  [3725, 'Kilometre 3, 62 minutes 5 seconds'],
])('a split of %i s is spoken as "%s"', (seconds, expectedText) => {
  expect(getPhrase({ kind: 'split', split: { index: 3, seconds } })).toBe(expectedText);
});

test.each([
  ['fast', 'Too fast'],
  ['slow', 'Too slow'],
  ['on_target', 'Back on target'],
  ['auto_pause', 'Paused'],
  ['auto_resume', 'Resumed'],
  ['manual_pause', 'Paused'],
  ['manual_resume', 'Resumed'],
  ['signal_lost', 'GPS signal lost'],
  ['signal_restored', 'GPS is back'],
  ['first_fix', null],
])('the phrase for %s is %p', (kind, expectedText) => {
  expect(getPhrase({ kind })).toBe(expectedText);
});
