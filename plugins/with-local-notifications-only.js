const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return modConfig;
  });
}

/**
 * Removes the push configuration that expo-notifications adds. Mods run in reverse order, so this
 * plugin must be listed before that one.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => withoutFirebaseAutoInit(withoutPushEntitlement(config));
