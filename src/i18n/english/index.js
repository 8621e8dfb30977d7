import { common, dateFormats, failure, locationAccess, result, toasts, units } from './common.js';
import { privacy, terms } from './legal.js';
import { notification } from './notification.js';
import { paywall } from './paywall.js';
import { history, recap, summary } from './review.js';
import { run } from './run.js';
import { settings } from './settings.js';
import { goal, home, onboarding } from './setup.js';
import speech from './speech.js';

export default {
  common,
  dateFormats,
  failure,
  goal,
  history,
  home,
  locationAccess,
  notification,
  onboarding,
  paywall,
  privacy,
  recap,
  result,
  run,
  settings,
  speech,
  summary,
  terms,
  toasts,
  units,
};
