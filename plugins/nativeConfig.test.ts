/** Generates the native projects in a temporary directory, which needs no SDK, and reads them. */
import plist from "@expo/plist";
import { XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import palette from "../src/data/palette.json";

const SOURCE_ROOT = path.join(__dirname, "..");
const APPLICATION_ID = "app.punchbook.mobile";
let projectRoot;

function runCli(moduleName, args) {
  return execFileSync(process.execPath, [require.resolve(moduleName), ...args], {
    cwd: SOURCE_ROOT,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function readFile(relativePath) {
  return fs.readFileSync(path.join(projectRoot, relativePath), "utf8");
}

function readPlist(fileName) {
  return plist.parse(readFile(`ios/Punchbook/${fileName}`));
}

async function readManifest(sourceSet) {
  const xml = readFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await XML.parseXMLAsync(xml)).manifest;
}

/** Returns `merge` for a declared element, `remove` for a blocked one, else undefined. */
function getMergeRule(elements, name) {
  const element = elements.find((candidate) => candidate.$["android:name"] === name);
  return element && (element.$["tools:node"] ?? "merge");
}

async function readPermissionRule(sourceSet, name) {
  return getMergeRule((await readManifest(sourceSet))["uses-permission"], name);
}

beforeAll(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), "punchbook-prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"])
    fs.cpSync(path.join(SOURCE_ROOT, name), path.join(projectRoot, name), { recursive: true });
  fs.symlinkSync(
    path.join(SOURCE_ROOT, "node_modules"),
    path.join(projectRoot, "node_modules"),
    "junction",
  );
  runCli("expo/bin/cli", ["prebuild", projectRoot, "--no-install"]);
}, 180_000);

afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

describe("Android", () => {
  test("has the application id", () => {
    expect(readFile("android/app/build.gradle")).toContain(`applicationId '${APPLICATION_ID}'`);
  });

  test("handles the link scheme", () => {
    expect(readFile("android/app/src/main/AndroidManifest.xml")).toContain('scheme="punchbook"');
  });

  test("removes INTERNET from release builds only", async () => {
    expect(await readPermissionRule("release", "android.permission.INTERNET")).toBe("remove");
    expect(await readPermissionRule("main", "android.permission.INTERNET")).toBe("merge");
  });

  test.each([
    "android.permission.RECORD_AUDIO",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ])("blocks %s", async (name) => {
    expect(await readPermissionRule("main", name)).toBe("remove");
  });

  test.each(["CAMERA", "SCHEDULE_EXACT_ALARM", "ACCESS_NETWORK_STATE"])(
    "declares %s",
    async (name) => {
      expect(await readPermissionRule("main", `android.permission.${name}`)).toBe("merge");
    },
  );

  test.each(["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED"])(
    "does not block %s, which expo-notifications declares",
    async (name) => {
      expect(await readPermissionRule("main", `android.permission.${name}`)).not.toBe("remove");
    },
  );

  test("disables the system backup", async () => {
    const [application] = (await readManifest("main")).application;
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("raises the storage limit", () => {
    expect(readFile("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test("neither links nor downloads a barcode scanner", async () => {
    const [application] = (await readManifest("release")).application;
    expect(readFile("android/gradle.properties")).toContain("barcode-scanner-enabled=false");
    expect(getMergeRule(application["meta-data"], "com.google.mlkit.vision.DEPENDENCIES")).toBe(
      "remove",
    );
  });

  test.each([
    ["values", palette.light.page],
    ["values-night", palette.dark.page],
  ])("uses the page color for the splash in %s", (directory, color) => {
    expect(readFile(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${color}<`,
    );
  });
});

describe("Android autolinking", () => {
  let resolution;

  beforeAll(() => {
    resolution = JSON.parse(
      runCli("expo/bin/autolinking", ["resolve", "--platform", "android", "--json"]),
    );
  });

  test("builds expo-camera from source, which its barcode option requires", () => {
    expect(resolution.configuration.buildFromSource).toContain("expo-camera");
  });

  test("links the exact-alarm module", () => {
    expect(resolution.modules.map(({ packageName }) => packageName)).toContain("exact-alarms");
  });
});

describe("iOS", () => {
  test("has the bundle identifier", () => {
    expect(readFile("ios/Punchbook.xcodeproj/project.pbxproj")).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = "${APPLICATION_ID}"`,
    );
  });

  test("handles the link scheme", () => {
    expect(readPlist("Info.plist").CFBundleURLTypes[0].CFBundleURLSchemes).toContain("punchbook");
  });

  test("has no push entitlement, nor any other", () => {
    expect(readPlist("Punchbook.entitlements")).toEqual({});
  });

  test("has a usage description for the camera only", () => {
    const entries = Object.entries(readPlist("Info.plist"));
    expect(entries.filter(([key]) => key.endsWith("UsageDescription"))).toEqual([
      ["NSCameraUsageDescription", expect.stringContaining("to scan your contracts")],
    ]);
  });

  test("includes the ledger in device backups, like the contract files", () => {
    expect(readPlist("Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("links no barcode scanner", () => {
    const properties = JSON.parse(readFile("ios/Podfile.properties.json"));
    expect(properties["expo.camera.barcode-scanner-enabled"]).toBe("false");
  });

  test("declares no tracking and no collected data", () => {
    expect(readPlist("PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(["UserDefaults", "FileTimestamp", "DiskSpace", "SystemBootTime"])(
    "declares a reason for the %s API",
    (category) => {
      expect(readPlist("PrivacyInfo.xcprivacy").NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );
});

test.each([
  "android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp",
  "android/app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp",
  "android/app/src/main/res/drawable-xxhdpi/notification_icon.png",
  "android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png",
  "android/app/src/main/res/drawable-night-xxhdpi/splashscreen_logo.png",
  "ios/Punchbook/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png",
  "ios/Punchbook/Images.xcassets/SplashScreenLogo.imageset/image.png",
  "ios/Punchbook/Images.xcassets/SplashScreenLogo.imageset/dark_image.png",
])("generates %s", (relativePath) => {
  expect(fs.existsSync(path.join(projectRoot, relativePath))).toBe(true);
});
