export function ImportStatus() {
  return null;
}
