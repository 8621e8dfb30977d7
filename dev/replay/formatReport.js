import { formatDuration, formatPace, formatRunDistance } from '../../src/format/figures.js';
import { getPaceSecPerKm } from '../../src/pacing/progress.js';

const formatRow = (cells) => cells.map((cell) => String(cell).padStart(9)).join('');

function formatSplit({ index, distanceM, seconds }) {
  const pace = formatPace(getPaceSecPerKm(seconds, distanceM));
  return formatRow([index, Math.floor(distanceM), formatDuration(seconds), pace]);
}

/** The totals, everything spoken with its time since the first fix, and the split table. */
export function formatReport(fileName, { goalPaceSecPerKm, fixes }, result) {
  const { distanceM, movingSeconds, acceptedFixCount, utterances, splits } = result;
  const formatUtterance = ({ t, text }) =>
    `${formatRow([formatDuration(Math.max(0, t - fixes[0].t) / 1000)])}  ${text}`;
  return [
    fileName,
    `${formatRunDistance(distanceM)} km in ${formatDuration(movingSeconds)}, ` +
      `${formatPace(getPaceSecPerKm(movingSeconds, distanceM))} /km ` +
      `(goal ${formatPace(goalPaceSecPerKm)} /km), ` +
      `${acceptedFixCount} of ${fixes.length} fixes accepted`,
    '',
    ...(utterances.length > 0 ? utterances.map(formatUtterance) : ['Nothing was spoken.']),
    '',
    formatRow(['Split', 'Metres', 'Time', 'Pace']),
    ...splits.map(formatSplit),
    '',
  ].join('\n');
}
