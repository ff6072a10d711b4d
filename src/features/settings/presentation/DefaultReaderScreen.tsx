export function DefaultReaderScreen() {
  return null;
}
