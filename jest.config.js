const SCREEN_TESTS = "<rootDir>/test/screens/**/*.test.tsx";

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      // The entry that Metro resolves. Babel cannot find the worklets in the CommonJS build.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      // `ics` requires nanoid, whose react-native export is an ES module.
      "^nanoid$": require.resolve("nanoid"),
    },
    modulePathIgnorePatterns: ["<rootDir>/dist/"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    testMatch,
  };
}

module.exports = {
  // With a cold cache, the first screen test also transforms React Native and the whole app.
  testTimeout: 300_000,
  projects: [
    createProject("ios", ["<rootDir>/{src,test,plugins,dev}/**/*.test.{js,ts,tsx}"]),
    createProject("android", [SCREEN_TESTS]),
  ],
};
