const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each layer may import only the layers after it. */
const LAYERS = ["app", "components", "hooks", "db", "libs"];
const SHIPPED_FILES = ["index.tsx", "root.tsx", `{${LAYERS},platform}/**/*.{ts,tsx}`];
const TEST_FILES = ["**/__tests__/**", "test/**"];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: [...LAYERS.slice(0, index), "platform"].map((name) => `./${name}`),
  })),
  { target: "./root.tsx", from: "./platform" },
  { target: ".", from: ["./dev", "./test", "./server"] },
];

const FAILS_ON_PHONE = [
  "MemberExpression[property.name=/^(toSorted|fromAsync|formatToParts)$/]",
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  "MemberExpression[object.name='Alert'][property.name='prompt']",
  // Iterator helpers, such as `map.values().filter()`.
  "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]",
  "Literal[regex.flags=/v/]",
].map((selector) => ({ selector, message: "This is missing on Hermes, iOS or Android." }));

const WEB_BRANCH = {
  selector: "Literal[value='web'].right",
  message: "The preview hands in its own services. Shipped code has no web branch.",
};

const SYSTEM_CLOCK = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: "Take the time from the Clock service.",
};

module.exports = defineConfig([
  globalIgnores(["build", "ios", "android", "**/.expo", "**/migrations", "**/expo-env.d.ts"]),
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc" },
          "newlines-between": "always",
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
    },
    settings: { "import/internal-regex": "^@/" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-console": "error",
      "no-restricted-globals": ["error", "Buffer", "crypto", "document", "Iterator", "window"],
      "no-restricted-syntax": ["error", ...FAILS_ON_PHONE, WEB_BRANCH, SYSTEM_CLOCK],
    },
  },
  { files: ["platform/clock.ts"], rules: { "no-restricted-syntax": ["error", ...FAILS_ON_PHONE] } },
  {
    files: ["libs/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?react|@?expo|node:)",
              allowTypeImports: true,
              message: "libs/ is free of React, Expo and Node.",
            },
          ],
        },
      ],
    },
  },
]);
