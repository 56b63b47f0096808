import { runInThisContext } from "node:vm";

import { startFeedbackFake } from "@/dev/feedback-fake/feedback-fake";

import { createFeedbackClient } from "../http-client";

// The preset replaces these globals with versions that need native modules.
Object.assign(globalThis, runInThisContext("({ fetch, FormData, Blob, AbortController })"));

const submission = {
  message: "A message of some length",
  email: "",
  diagnostics: {},
  screenshotUris: ["file:///a.jpg"],
};

let fake;

beforeEach(async () => {
  fake = await startFeedbackFake(0);
});

afterEach(() => fake.close());

function sendFeedback(query, options) {
  const client = createFeedbackClient({
    url: fake.url + query,
    isOffline: async () => false,
    openScreenshot: async () => new Blob(["image"]),
    ...options,
  });
  return client.sendFeedback(submission);
}

test("a 200 reply means sent", async () => {
  expect(await sendFeedback("")).toBe("sent");
});

test("a 500 reply is a server error", async () => {
  expect(await sendFeedback("?reply=500")).toBe("server-error");
});

test("no reply is a timeout", async () => {
  expect(await sendFeedback("?reply=hang", { timeoutMilliseconds: 50 })).toBe("timeout");
});

test("a refused connection is a network error", async () => {
  fake.close();

  expect(await sendFeedback("")).toBe("network-error");
});

test("offline fails without waiting for a reply", async () => {
  expect(await sendFeedback("?reply=hang", { isOffline: async () => true })).toBe("offline");
});
