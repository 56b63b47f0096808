import {
  configure as configureNetInfo,
  NetInfoStateType,
  refresh as refreshNetInfo,
} from "@react-native-community/netinfo";
import { File } from "expo-file-system";

import { createFeedbackClient } from "@/libs/feedback/http-client";
import type { FeedbackClient } from "@/libs/services/feedback";

// By default, NetInfo's first use starts polling a Google address on iOS.
configureNetInfo({ reachabilityShouldRun: () => false });

const url = process.env.EXPO_PUBLIC_FEEDBACK_URL;

/** Without the reachability check, only the absence of any connection is known. */
async function isOffline(): Promise<boolean> {
  return (await refreshNetInfo()).type === NetInfoStateType.none;
}

export const feedbackClient: FeedbackClient | null = url
  ? createFeedbackClient({ url, isOffline, openScreenshot: async (uri) => new File(uri) })
  : null;
