/** `undetermined` means that the system prompt can still be shown. */
export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface ReminderScheduler {
  schedule: (id: string, fireAt: Date, title: string, body: string) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Resolves to the ids of the pending reminders. */
  listPending: () => Promise<string[]>;
  permissionStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt if it can still be shown. Resolves to whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  /**
   * Calls `listener` with the id of each tapped reminder, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps: (listener: (id: string) => void) => () => void;
}
