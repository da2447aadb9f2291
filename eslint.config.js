const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const LAYERS = ["components", "hooks", "context", "store", "db", "ledger", "device"];
const FRAMEWORKS = ["react", "react-*", "expo", "expo-*", "zustand"];

/** Restricts `files` to importing `allowedLayers`, besides types, data and utils. */
function restrictImports(files, allowedLayers, bannedPackages = []) {
  const bannedLayers = LAYERS.filter((layer) => !allowedLayers.includes(layer));
  const group = [
    ...bannedLayers.map((layer) => `@/${layer}/*`),
    ...bannedPackages,
    "@test/*",
    "**/test/*",
    "**/dev/*",
  ];
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: ["lodash", "date-fns", "@expo/vector-icons"].map((name) => ({
            name,
            message: "Import the single module: the package index adds all of them to the bundle.",
          })),
          patterns: [{ group, message: "See the import direction in docs/architecture.md." }],
        },
      ],
    },
  };
}

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
  { property: "formatToParts" },
  { property: "formatRange" },
];

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "android/",
    "ios/",
    "public/recognizer/",
    "test-results/",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@test/**", group: "external" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
  {
    files: ["index.tsx", "{app,src,modules}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["{app,src,modules}/**/*.{ts,tsx}"],
    ignores: ["**/*.web.*", "**/*.test.*"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((api) => ({
          ...api,
          message: "Hermes does not fully implement it.",
        })),
        { object: "Alert", property: "alert", message: "It is a no-op on the web. Use useDialog." },
      ],
    },
  },
  restrictImports(["index.tsx"], LAYERS),
  restrictImports(
    ["app/**", "src/App.tsx", "src/{components,hooks,context}/**"],
    ["components", "hooks", "context", "store", "ledger"],
  ),
  restrictImports(["src/store/**"], ["store", "db", "ledger"]),
  restrictImports(["src/device/**"], ["device"]),
  restrictImports(["src/db/**"], ["db", "ledger"], FRAMEWORKS),
  restrictImports(["src/ledger/**"], ["ledger"], FRAMEWORKS),
  restrictImports(["src/{types,data,utils}/**"], [], FRAMEWORKS),
  {
    files: ["src/ledger/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Ledger functions receive `now` as a parameter.",
        },
      ],
    },
  },
]);
