export function CloudSettings() {
  return null;
}
