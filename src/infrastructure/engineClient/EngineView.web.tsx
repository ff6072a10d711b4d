/** A Worker needs no view. */
export function EngineView() {
  return null;
}
