export function CloudDownload(_props: { bookId: string }) {
  return null;
}
