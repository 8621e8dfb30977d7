import { i18n } from '../i18n/index.js';
import { findDistancePreset, getGapOutcome, getGoalResult } from '../pacing/goal/index.js';
import { formatDuration, formatGoalDistance, formatRunDistance } from './figures.js';

export function formatGoalName(distanceKm) {
  const preset = findDistancePreset(distanceKm);
  return preset
    ? i18n.t(`goal.presetNames.${preset.id}`)
    : i18n.t('units.distance', { distance: formatGoalDistance(distanceKm) });
}

/** The magnitude of a time difference: "12 s", or "1:05" from one minute. */
export function formatInterval(differenceSeconds) {
  const seconds = Math.round(Math.abs(differenceSeconds));
  return seconds < 60 ? i18n.t('units.shortSeconds', { seconds }) : formatDuration(seconds);
}

export function formatSignedInterval(differenceSeconds) {
  if (Math.abs(differenceSeconds) < 0.5) return formatInterval(0);
  return `${differenceSeconds < 0 ? '−' : '+'}${formatInterval(differenceSeconds)}`;
}

// `formatTime` lets a screen-reader label say the same sentence with the time in words.
export const formatGap = (gapSeconds, formatTime = formatInterval) =>
  i18n.t(`result.gap.${getGapOutcome(gapSeconds)}`, { time: formatTime(Math.abs(gapSeconds)) });

export function formatGoalResult(run, formatTime = formatInterval) {
  const { outcome, gapSeconds, isShort } = getGoalResult(run);
  if (!isShort) {
    return i18n.t(`result.complete.${outcome}`, { time: formatTime(Math.abs(gapSeconds)) });
  }
  return i18n.t('result.short', {
    gap: formatGap(gapSeconds, formatTime),
    distance: formatRunDistance(run.distanceM, run.distanceM < 1000 ? 2 : 1),
    goalDistance: formatGoalDistance(run.goalDistanceKm),
  });
}
