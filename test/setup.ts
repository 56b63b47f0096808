import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

import { configureGlobal } from "fast-check";

configureGlobal({ seed: 20_270_109 });

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// A warning fails the test that caused it.
const warnings = [];
console.warn = console.error = (...values) => warnings.push(format(...values));
afterEach(() => expect(warnings.splice(0)).toEqual([]));
