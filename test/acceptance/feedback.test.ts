import { screen } from "@testing-library/react-native";

import { loadFeedbackDraft } from "@/db/feedback-draft";

import { createTestApp, fillFields, listLabels, pressButtons } from "./app-driver";

const MESSAGE = "Could the calendar show week numbers?";

let app;
let services;

beforeEach(async () => {
  app = await createTestApp();
  services = app.services;
});

test("a build without an endpoint offers e-mail only", async () => {
  services.feedbackClient = null;

  await app.launchApp("/feedback");

  expect(screen.getByRole("button", { name: /Send/ })).toHaveTextContent("Send by e-mail");
});

describe("a draft with three screenshots", () => {
  beforeEach(async () => {
    await app.launchApp("/feedback");
    await fillFields({ Message: MESSAGE });
    await pressButtons("Add screenshots");
  });

  describe("offline feedback", () => {
    beforeEach(() => {
      services.feedbackClient.sendFeedback.mockResolvedValue("offline");
      return pressButtons("Send");
    });

    test("shows an error", () => {
      expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    });

    test("keeps the draft", () => {
      expect(loadFeedbackDraft(app.database).message).toBe(MESSAGE);
    });

    test("“Use e-mail instead” opens the composer with the same content", async () => {
      await pressButtons("Use e-mail instead");

      const [{ screenshotUris }] = services.feedbackClient.sendFeedback.mock.lastCall;
      expect(services.mail.composeMail.mock.lastCall).toMatchObject([
        {
          recipients: ["support@example.com"],
          body: expect.stringContaining(MESSAGE),
          attachments: screenshotUris,
        },
      ]);
    });
  });

  test("sends only the version, system, locale and failures as diagnostics", async () => {
    await pressButtons("Send");

    expect(services.feedbackClient.sendFeedback.mock.lastCall[0].diagnostics).toEqual({
      appVersion: "1.0.0",
      os: "TestOS 1",
      locale: "en-US",
      failures: [],
    });
  });

  test("is not sent with a message that is too short", async () => {
    await fillFields({ Message: "Too short" });

    await pressButtons("Send");

    expect(services.feedbackClient.sendFeedback).not.toHaveBeenCalled();
  });

  test("is cleared, with its files, by a successful Send", async () => {
    await pressButtons("Send");

    expect(loadFeedbackDraft(app.database)).toEqual({
      message: "",
      email: "",
      screenshotNames: [],
    });
    expect(services.screenshotStore.contentsByName.size).toBe(0);
  });

  test("survives a restart", async () => {
    await screen.unmount();

    await app.launchApp("/feedback");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
    expect(listLabels(/^Screenshot \d/)).toHaveLength(3);
  });

  test("deletes the file of a removed screenshot", async () => {
    await pressButtons("Remove screenshot 2");

    expect(services.screenshotStore.contentsByName.size).toBe(2);
  });

  test("can be copied when the phone has no mail account", async () => {
    services.mail.composeMail.mockResolvedValue(false);

    await pressButtons("Use e-mail instead", "Copy message");

    expect(services.device.copyText).toHaveBeenCalledWith(expect.stringContaining(MESSAGE));
  });
});
