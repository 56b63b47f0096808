const { cp } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withRulesResource(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const resourcePath = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res/xml/data_extraction_rules.xml",
      );
      await cp(require.resolve("./data-extraction-rules.xml"), resourcePath);
      return modConfig;
    },
  ]);
}

/**
 * Excludes all app data from device-to-device transfer, which ignores `allowBackup` on Android 12+.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
