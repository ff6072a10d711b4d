export function EngineHost() {
  return null;
}
