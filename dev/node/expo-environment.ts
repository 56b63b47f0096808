const hasDesktop =
  process.platform !== "linux" || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

/** Lets the Expo CLI run without a network and without a desktop. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: hasDesktop ? "0" : "1",
};

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
