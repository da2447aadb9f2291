// Bundles dist/sw.js with the list and the content hashes of the exported files.
import { build } from "esbuild";
import { createHash } from "node:crypto";
import { getManifest } from "workbox-build";

const OUTPUT_DIRECTORY = "dist";
const RECOGNIZER_PATTERN = "recognizer/**";

async function listEntries(globPatterns, globIgnores) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns,
    // Replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A hashed file is precached from the HTTP cache instead of being downloaded twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    modifyURLPrefix: { "": "/" },
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  return manifestEntries;
}

const shellEntries = await listEntries(["**"], [RECOGNIZER_PATTERN, "metadata.json", "sw.js"]);
const recognizerEntries = await listEntries([RECOGNIZER_PATTERN], []);
const recognizerHash = createHash("sha256").update(JSON.stringify(recognizerEntries));

await build({
  entryPoints: ["src/device/offline/serviceWorker.js"],
  outfile: `${OUTPUT_DIRECTORY}/sw.js`,
  bundle: true,
  minify: true,
  define: {
    SHELL_ENTRIES: JSON.stringify(shellEntries),
    RECOGNIZER_URLS: JSON.stringify(recognizerEntries.map(({ url }) => url)),
    RECOGNIZER_REVISION: JSON.stringify(recognizerHash.digest("hex").slice(0, 16)),
  },
});
