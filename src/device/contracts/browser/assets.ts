/** Returns the URL of a file that scripts/buildRecognizerAssets.mjs writes to public/recognizer. */
export function getAssetUrl(path: string): string {
  return `${location.origin}/recognizer/${path}`;
}
