export function createTestBilling() {
  return {};
}
