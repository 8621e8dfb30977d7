// The recap server imports this file, so it must not import the app's dependencies.

const padDigits = (value) => String(value).padStart(2, '0');

export const UNKNOWN_TIME = '–:––';

/** Rounds to whole seconds before dividing, so 299.6 s is 5:00 and never 4:60. */
export function splitDuration(totalSeconds) {
  const wholeSeconds = Math.round(totalSeconds);
  return {
    hours: Math.floor(wholeSeconds / 3600),
    minutes: Math.floor(wholeSeconds / 60) % 60,
    seconds: wholeSeconds % 60,
  };
}

/** m:ss, or h:mm:ss from one hour. */
export function formatDuration(totalSeconds) {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** A pace of an hour or more per kilometre is standing still, and is shown as unknown. */
export const isPaceKnown = (paceSecPerKm) =>
  paceSecPerKm !== null && Math.round(paceSecPerKm) < 3600;

export const formatPace = (paceSecPerKm) =>
  isPaceKnown(paceSecPerKm) ? formatDuration(paceSecPerKm) : UNKNOWN_TIME;

/** Kilometres, truncated so that the figure never claims distance that was not run. */
export function formatRunDistance(distanceM, decimalCount = 2) {
  const stepM = 1000 / 10 ** decimalCount;
  return ((Math.floor(distanceM / stepM) * stepM) / 1000).toFixed(decimalCount);
}

/** Kilometres with at most two decimals: 5, 21.1, 0.25. */
export const formatGoalDistance = (distanceKm) => String(Math.round(distanceKm * 100) / 100);

/** Kilometres, rounded up so that the figure is zero only at the goal. */
export function formatRemainingDistance(remainingM) {
  return remainingM > 990
    ? (Math.ceil(remainingM / 100) / 10).toFixed(1)
    : (Math.ceil(remainingM / 10) / 100).toFixed(2);
}
