import { getPositionSpeedMps } from './geometry.js';

export const MAX_SPEED_MPS = 12;
const AGREEING_FIX_COUNT = 3;

export function isReachable(from, to) {
  return to.t > from.t && getPositionSpeedMps(from, to) <= MAX_SPEED_MPS;
}

/** Appends `fix` to a sequence of mutually consistent fixes, or starts a new sequence with it. */
export function extendAgreeingFixes(fixes, fix) {
  return fixes.length > 0 && isReachable(fixes.at(-1), fix) ? [...fixes, fix] : [fix];
}

/**
 * Drops a fix that cannot be reached from `lastFix`. When three dropped fixes agree with each
 * other, `lastFix` was the wrong one: all three are accepted and `isReanchored` is set.
 */
export function filterJump(jumpFixes, lastFix, fix) {
  if (lastFix === null || isReachable(lastFix, fix)) {
    return { jumpFixes: [], acceptedFixes: [fix], isReanchored: false };
  }
  const agreeingFixes = extendAgreeingFixes(jumpFixes, fix);
  return agreeingFixes.length < AGREEING_FIX_COUNT
    ? { jumpFixes: agreeingFixes, acceptedFixes: [], isReanchored: false }
    : { jumpFixes: [], acceptedFixes: agreeingFixes, isReanchored: true };
}
