export function createContractStandIns() {
  return {};
}
