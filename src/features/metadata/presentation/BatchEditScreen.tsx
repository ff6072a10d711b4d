export function BatchEditScreen(_props: { bookIds: string[] }) {
  return null;
}
