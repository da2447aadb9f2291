// Writes the browser recognizer's workers and data to public/recognizer, so that it needs no CDN.
import { build } from "esbuild";
import { cp, readdir, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);
const repositoryRoot = path.resolve(import.meta.dirname, "..");
const outputDirectory = path.join(repositoryRoot, "public/recognizer");

const LANGUAGES = ["eng", "kor"];
/** pdf.js needs these character maps for Korean PDFs that do not embed their fonts. */
const KOREAN_CMAP_PATTERN = /^(Adobe-Korea1|KSC|UniKS)/;
/** Decoders for the image formats that scanners write into PDFs. */
const PDF_DECODERS = ["jbig2.wasm", "openjpeg.wasm", "qcms_bg.wasm"];

function resolvePackagePath(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function copyAsset(packageName, sourcePath, outputPath = sourcePath) {
  return cp(resolvePackagePath(packageName, sourcePath), path.join(outputDirectory, outputPath));
}

await rm(outputDirectory, { recursive: true, force: true });

await build({
  entryPoints: [path.join(repositoryRoot, "src/device/contracts/browser/cleanup.worker.ts")],
  outdir: outputDirectory,
  bundle: true,
  minify: true,
});

await copyAsset("tesseract.js", "dist/worker.min.js", "tesseract.worker.min.js");
await copyAsset("tesseract.js-core", "tesseract-core-simd-lstm.js");
await copyAsset("tesseract.js-core", "tesseract-core-simd-lstm.wasm");
for (const language of LANGUAGES) {
  const fileName = `${language}.traineddata.gz`;
  await copyAsset(
    `@tesseract.js-data/${language}`,
    `4.0.0_best_int/${fileName}`,
    `languages/${fileName}`,
  );
}

await copyAsset("pdfjs-dist", "legacy/build/pdf.worker.min.mjs", "pdf.worker.min.js");
for (const fileName of PDF_DECODERS) await copyAsset("pdfjs-dist", `wasm/${fileName}`);
for (const fileName of await readdir(resolvePackagePath("pdfjs-dist", "cmaps"))) {
  if (KOREAN_CMAP_PATTERN.test(fileName)) await copyAsset("pdfjs-dist", `cmaps/${fileName}`);
}
