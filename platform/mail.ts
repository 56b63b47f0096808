import { composeAsync, isAvailableAsync } from "expo-mail-composer";

import type { MailService } from "@/libs/services/feedback";

export const mail: MailService = {
  supportAddress: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || null,
  async composeMail(message) {
    if (!(await isAvailableAsync())) return false;
    await composeAsync(message);
    return true;
  },
};
