import { configure } from "@react-native-community/netinfo";

import "../feedback-client";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));

test("turns off NetInfo's reachability requests when the module loads", () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
