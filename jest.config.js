const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@shopify/flash-list",
  "canonicalize",
  "sonner-native",
  "standard-navigation",
];

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/server/", "<rootDir>/test/native/"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // Metro resolves this entry. In the precompiled one, Babel finds no gesture callbacks.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  })),
};
