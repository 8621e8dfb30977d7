/** A location service whose permission is set by `setAccess` and whose fixes come from `emitFixes`. */
export function createFakeLocation() {
  let access = { status: 'granted', canAskAgain: false, notificationsAllowed: true };
  let fixHandler = null;
  let isUpdating = false;
  const getAccess = async () => access;

  return {
    getAccess,
    requestForegroundAccess: getAccess,
    requestBackgroundAccess: getAccess,
    requestNotificationAccess: getAccess,
    /** Behaves as if the runner had allowed everything in the system settings. */
    async openSettings() {
      access = { ...access, status: 'granted', notificationsAllowed: true };
    },
    onFixes(handler) {
      fixHandler = handler;
    },
    async startUpdates() {
      isUpdating = true;
    },
    async stopUpdates() {
      isUpdating = false;
    },

    setAccess(changes) {
      access = { ...access, ...changes };
    },
    isUpdating: () => isUpdating,
    async emitFixes(fixes) {
      if (isUpdating) await fixHandler(fixes);
    },
  };
}
