import type { PermissionStatus, ReminderScheduler } from "@/libs/services/reminder-scheduler";

import { isSimulated } from "../simulations";

const PERMISSION_KEY = "notification-permission";
const pendingIds = new Set<string>();

async function getPermissionStatus(): Promise<PermissionStatus> {
  if (isSimulated("permission-denied")) return "denied";
  return localStorage.getItem(PERMISSION_KEY) ? "granted" : "undetermined";
}

/** Keeps a pending list and shows no notification. */
export const scheduler: ReminderScheduler = {
  schedule: async (id) => {
    if (isSimulated("scheduling-failure")) throw new Error("simulated scheduling failure");
    pendingIds.add(id);
  },
  cancel: async (id) => void pendingIds.delete(id),
  cancelAll: async () => pendingIds.clear(),
  listPending: async () => [...pendingIds],
  permissionStatus: getPermissionStatus,
  requestPermission: async () => {
    localStorage.setItem(PERMISSION_KEY, "asked");
    return (await getPermissionStatus()) === "granted";
  },
  subscribeToTaps: () => () => {},
};
