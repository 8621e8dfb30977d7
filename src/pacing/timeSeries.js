// Helpers for fixes and samples: anything with a time `t` in milliseconds, listed oldest first.

export function getElapsedSeconds(from, to) {
  return (to.t - from.t) / 1000;
}

/** The shortest tail of `items` that spans `durationMs`, or null when all of them span less. */
export function getTail(items, durationMs) {
  const startMs = items.at(-1).t - durationMs;
  const index = items.findLastIndex((item) => item.t <= startMs);
  return index < 0 ? null : items.slice(index);
}
