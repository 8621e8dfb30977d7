/**
 * A hono-rate-limiter store that holds at most `maxKeyCount` counters. The library's own store has
 * no bound, and clients choose the keys. When the store is full, the oldest counter is evicted.
 */
export function createBoundedStore({ windowMs, maxKeyCount }) {
  // Every window has the same length, so insertion order is also expiry order.
  const counters = new Map();

  function deleteExpiredCounters(nowMs) {
    for (const [key, { resetTime }] of counters) {
      if (resetTime.getTime() > nowMs) return;
      counters.delete(key);
    }
  }

  return {
    increment(key) {
      const nowMs = Date.now();
      deleteExpiredCounters(nowMs);

      if (!counters.has(key)) {
        if (counters.size >= maxKeyCount) counters.delete(counters.keys().next().value);
        counters.set(key, { totalHits: 0, resetTime: new Date(nowMs + windowMs) });
      }
      const counter = counters.get(key);
      counter.totalHits += 1;
      // A copy, because the limiter reads it after an await, when other requests may have counted.
      return { ...counter };
    },

    resetKey(key) {
      counters.delete(key);
    },
  };
}
