const MB = 1024 ** 2;
const GB = 1024 ** 3;

export const LIMITS = {
  pdfBytes: 4 * GB,
  archiveBytes: 16 * GB,
  pages: 20_000,
  pageBytes: 256 * MB,
  pagePixels: 150_000_000,
} as const;
