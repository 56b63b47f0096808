import { useRef, useState } from "react";

import { loadFeedbackDraft, saveFeedbackDraft, type FeedbackDraft } from "@/db/feedback-draft";
import { MAX_SCREENSHOT_COUNT } from "@/libs/feedback/contract";

import { useReportFailure } from "./use-report-failure";
import { useDatabase, useServices } from "./use-services";
import { useTask } from "./use-task";

interface FeedbackDraftEditor {
  draft: FeedbackDraft;
  updateDraft: (changes: Partial<FeedbackDraft>) => Promise<void>;
  addScreenshots: () => Promise<void>;
}

/** Saves every change at once, so the draft survives leaving the screen and restarting the app. */
export function useFeedbackDraft(): FeedbackDraftEditor {
  const { crypto, images, screenshotStore } = useServices();
  const database = useDatabase();
  const reportFailure = useReportFailure();
  const [draft, setDraft] = useState(() => loadFeedbackDraft(database));
  // The user can keep typing while picked images are being encoded.
  const latestDraftRef = useRef(draft);
  const hasReportedFailureRef = useRef(false);

  const updateDraft = async (changes: Partial<FeedbackDraft>): Promise<void> => {
    latestDraftRef.current = { ...latestDraftRef.current, ...changes };
    setDraft(latestDraftRef.current);
    try {
      saveFeedbackDraft(database, latestDraftRef.current);
      if (changes.screenshotNames) await screenshotStore.deleteFilesExcept(changes.screenshotNames);
    } catch (error) {
      if (!hasReportedFailureRef.current) {
        reportFailure("save-draft", error, "Your draft couldn’t be saved for later.");
      }
      hasReportedFailureRef.current = true;
    }
  };

  const addScreenshots = useTask("add-screenshots", "That image couldn’t be added.", async () => {
    const addedNames: string[] = [];
    for (const bytes of await images.pickImages(
      MAX_SCREENSHOT_COUNT - draft.screenshotNames.length,
    )) {
      const name = `${crypto.createId()}.jpg`;
      await screenshotStore.writeFile(name, bytes);
      addedNames.push(name);
    }
    await updateDraft({
      screenshotNames: [...latestDraftRef.current.screenshotNames, ...addedNames],
    });
  });

  return { draft, updateDraft, addScreenshots };
}
