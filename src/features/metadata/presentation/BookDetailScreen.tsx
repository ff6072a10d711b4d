export function BookDetailScreen(_props: { bookId: string }) {
  return null;
}
