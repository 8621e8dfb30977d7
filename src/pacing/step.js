/**
 * The work in progress of one engine call. `state` is a shallow copy, so the functions that take a
 * step may assign its top-level fields, and must replace, never modify, the objects inside them.
 */
export function beginStep(state) {
  return { state: { ...state }, events: [] };
}
