import { getPositionSpeedMps } from './geometry.js';

export const MAX_SPEED_MPS = 12;
const AGREEING_FIX_COUNT = 3;

function isReachable(from, to) {
  return to.t > from.t && getPositionSpeedMps(from, to) <= MAX_SPEED_MPS;
}

/** Appends `fix` to a sequence of mutually consistent fixes, or starts a new sequence with it. */
export function extendAgreeingFixes(fixes, fix) {
  return fixes.length > 0 && isReachable(fixes.at(-1), fix) ? [...fixes, fix] : [fix];
}

/**
 * Holds back a fix that cannot be reached from `lastFix`. When three in a row agree with each
 * other, `lastFix` was the wrong one: all three are accepted and `isReanchored` is set.
 */
export function filterJump(jumpFixes, lastFix, fix) {
  const agreeingFixes = extendAgreeingFixes(jumpFixes, fix);
  if (agreeingFixes.length === AGREEING_FIX_COUNT) {
    return { jumpFixes: [], acceptedFixes: agreeingFixes, isReanchored: true };
  }
  return lastFix === undefined || isReachable(lastFix, fix)
    ? { jumpFixes: [], acceptedFixes: [fix], isReanchored: false }
    : { jumpFixes: agreeingFixes, acceptedFixes: [], isReanchored: false };
}
