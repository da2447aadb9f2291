export function createPrintStandIns() {
  return {};
}
