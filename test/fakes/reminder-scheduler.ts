const IOS_PENDING_LIMIT = 64;

/**
 * Starts as Android 13+ does before it has asked: not granted, but able to ask.
 * Set `grantsPermission` to false to deny the prompt, and `failsToSchedule` to make `schedule` throw.
 */
export function createFakeScheduler(overrides = {}) {
  const tapListeners = new Set();
  const scheduler = {
    permission: { granted: false, canAskAgain: true },
    grantsPermission: true,
    failsToSchedule: false,
    promptCount: 0,
    launchReminderId: null,
    // A list, not a map by id, so that a duplicate stays visible to tests.
    pending: [],

    async schedule(id, fireAt, title, body) {
      if (scheduler.failsToSchedule) {
        throw Object.assign(new Error(`cannot schedule ${title}`), { code: "ERR_SCHEDULE" });
      }
      scheduler.pending = [
        ...scheduler.pending,
        { id, fireAt: fireAt.toISOString(), title, body },
      ].slice(-IOS_PENDING_LIMIT);
    },
    async cancel(id) {
      scheduler.pending = scheduler.pending.filter((reminder) => reminder.id !== id);
    },
    async cancelAll() {
      scheduler.pending = [];
    },
    listPending: async () => scheduler.pending.map(({ id }) => id),
    async permissionStatus() {
      if (scheduler.permission.granted) return "granted";
      return scheduler.permission.canAskAgain ? "undetermined" : "denied";
    },
    async requestPermission() {
      if ((await scheduler.permissionStatus()) === "undetermined") {
        scheduler.promptCount += 1;
        scheduler.permission = { granted: scheduler.grantsPermission, canAskAgain: false };
      }
      return scheduler.permission.granted;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (scheduler.launchReminderId) listener(scheduler.launchReminderId);
      scheduler.launchReminderId = null;
      return () => tapListeners.delete(listener);
    },
    tapReminder: (id) => tapListeners.forEach((listener) => listener(id)),
    ...overrides,
  };
  return scheduler;
}
