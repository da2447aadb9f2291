export function createFileStandIns() {
  return {};
}
