const { withDangerousMod } = require("expo/config-plugins");
const fs = require("node:fs/promises");
const path = require("node:path");

// The meta-data entry, from expo-camera, makes Google Play download a barcode scanner.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>
`;

/**
 * Removes network access from Android release builds. `android.blockedPermissions` would also
 * remove it from debug builds, which load their JavaScript from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
