export function StandingOrderScreen() {
  return null;
}
