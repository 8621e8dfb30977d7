import { i18n } from '../i18n/index.js';

const PHRASE_KEYS = {
  fast: 'speech.fast',
  slow: 'speech.slow',
  on_target: 'speech.onTarget',
  auto_pause: 'speech.paused',
  auto_resume: 'speech.resumed',
  manual_pause: 'speech.paused',
  manual_resume: 'speech.resumed',
  signal_lost: 'speech.signalLost',
  signal_restored: 'speech.signalRestored',
};

function formatSpokenDuration(totalSeconds) {
  const minutes = i18n.t('units.minutes', { count: Math.floor(totalSeconds / 60) });
  if (totalSeconds % 60 === 0) return minutes;
  const seconds = i18n.t('units.seconds', { count: totalSeconds % 60 });
  return i18n.t('speech.minutesAndSeconds', { minutes, seconds });
}

/** Returns the text to speak for an engine event, or null for an event that is not spoken. */
export function getPhrase({ kind, split }) {
  if (kind === 'split') {
    const duration = formatSpokenDuration(split.seconds);
    return i18n.t('speech.split', { index: split.index, duration });
  }
  return kind in PHRASE_KEYS ? i18n.t(PHRASE_KEYS[kind]) : null;
}
