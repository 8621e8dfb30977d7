/** The event kinds that are stored as PaceEvent rows. The engine's other kinds are only spoken. */
export const PACE_EVENT_KINDS = ['fast', 'slow', 'on_target', 'split', 'auto_pause', 'auto_resume'];

export function createEvent(kind, t, paceSecPerKm = null) {
  return { t, kind, paceSecPerKm };
}
