// Figures in words. A screen reader pronounces "4:59" as a time of day.
import { i18n } from '../i18n/index.js';
import { formatRunDistance, isPaceKnown, splitDuration } from './figures.js';

export function describeDuration(totalSeconds) {
  const words = Object.entries(splitDuration(totalSeconds))
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`units.${unit}`, { count }));
  return words.join(' ') || i18n.t('units.seconds', { count: 0 });
}

export const describePace = (paceSecPerKm) =>
  isPaceKnown(paceSecPerKm)
    ? i18n.t('units.paceInWords', { duration: describeDuration(paceSecPerKm) })
    : i18n.t('units.unknown');

export const describeDistance = (distanceM) =>
  i18n.t('units.distanceInWords', { distance: formatRunDistance(distanceM) });

export const describeRunTotals = (run) =>
  [
    describeDistance(run.distanceM),
    describeDuration(run.movingSeconds),
    describePace(run.avgPaceSecPerKm),
  ].join(', ');
