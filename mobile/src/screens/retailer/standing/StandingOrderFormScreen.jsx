export function StandingOrderFormScreen() {
  return null;
}
