export function ReaderScreen(_props: { bookId: string; page?: number }) {
  return null;
}
