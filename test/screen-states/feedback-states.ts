import { chooseFiles, fillFields, pressButtons } from "../e2e/preview";

function buildFeedbackState(expectedText, continueSteps, simulations = []) {
  const reachState = async (page) => {
    await fillFields(page, { Message: "The calendar is lovely. Could it show week numbers too?" });
    await continueSteps?.(page);
  };
  return { path: "/feedback", expectedText, simulations, reachState };
}

const pressSend = (page) => pressButtons(page, "Send");

export const FEEDBACK_STATES = {
  "feedback-draft-diagnostics": buildFeedbackState("Language and region"),
  "feedback-invalid": buildFeedbackState("Write at least 10 characters.", async (page) => {
    await fillFields(page, { Message: "Hi", "E-mail for a reply (optional)": "sam@" });
    await pressSend(page);
  }),
  "feedback-three-screenshots": buildFeedbackState("3 of 3", async (page) => {
    const image = {
      name: "screenshot.png",
      mimeType: "image/png",
      buffer: await page.screenshot(),
    };
    await chooseFiles(page, "Add screenshots", [image, image, image]);
  }),
  "feedback-sending": buildFeedbackState("Sending…", pressSend, ["feedback-hang"]),
  "feedback-sent": buildFeedbackState("Thank you", pressSend),
  "feedback-offline": buildFeedbackState("You’re offline", async (page) => {
    await page.context().setOffline(true);
    await pressSend(page);
  }),
  "feedback-server-error": buildFeedbackState("Our server had a problem", pressSend, [
    "feedback-500",
  ]),
  "feedback-timeout": buildFeedbackState(
    "Sending took too long",
    async (page) => {
      await Promise.all([page.waitForRequest(/reply=hang/), pressSend(page)]);
      await page.clock.fastForward(15_000);
    },
    ["feedback-hang"],
  ),
  "feedback-no-mail-account": buildFeedbackState(
    "No e-mail account",
    (page) => pressButtons(page, "Use e-mail instead"),
    ["no-mail-account"],
  ),
};
