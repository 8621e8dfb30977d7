export { formatDate } from './dates.js';
export {
  formatDuration,
  formatGoalDistance,
  formatPace,
  formatRemainingDistance,
  formatRunDistance,
  isPaceKnown,
  UNKNOWN_TIME,
} from './figures.js';
export {
  formatGap,
  formatGoalName,
  formatGoalResult,
  formatInterval,
  formatSignedInterval,
} from './labels.js';
export {
  describeDistance,
  describeDuration,
  describePace,
  describeRunTotals,
} from './screenReader.js';
export { createBarScale, getPaceStatus, getSplitRows, groupSplitPaces } from './splits.js';
