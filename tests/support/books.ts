import { readFileSync } from 'node:fs';
import path from 'node:path';

/** What a reader must make of a book. Pages count from 1; arrays start at page 1. */
export interface Expected {
  opens: boolean;
  reason?: 'password' | 'corrupt' | 'no-images' | 'empty' | 'unknown-format';
  format: 'pdf' | 'cbz' | 'cbr' | null;
  pageCount: number;
  pages?: string[];
  /** Each page's colour at `probe`, which is x and y as fractions of the page. */
  colors?: (string | null)[];
  probe?: [number, number];
  colorTolerance?: number;
  sizes?: ([number, number] | null)[];
  badPages?: number[];
  title?: string | null;
  author?: string | null;
  outline?: { title: string; page: number; level: number }[];
  search?: { query: string; pages: number[]; count: number }[];
  comicInfo?: Record<string, string>;
  /** A word that its refusal holds. */
  causeNames?: string;
  pageLabels?: string[];
}

export interface TestBook {
  /** The name to import the file under. */
  name: string;
  path: string;
  /** The case that the book covers, such as `rar5-solid`. */
  kind: string;
  expected: Expected;
}

function readManifest(folder: string): TestBook[] {
  const entries: { file: string; importAs?: string; kind: string; expect: Expected }[] = JSON.parse(
    readFileSync(path.join(folder, 'manifest.json'), 'utf8'),
  );
  return entries.map(({ file, importAs, kind, expect }) => ({
    name: importAs ?? path.basename(file),
    path: path.join(folder, file),
    kind,
    expected: expect,
  }));
}

export const fixtures = readManifest(path.resolve('tests/fixtures/books'));

/** Files of the kinds that other readers get wrong. */
export const reported = readManifest(path.resolve('tests/fixtures/reported'));

export const withReported = (books: TestBook[]) => [...books, ...reported];

/** A committed book, by its kind or its file name. */
export function fixture(kindOrName: string): TestBook {
  const book = withReported(fixtures).find(({ kind, name }) => kind === kindOrName || name === kindOrName);
  if (!book) throw new Error(`No fixture "${kindOrName}" in tests/fixtures`);
  return book;
}

/** 60 pages. */
export const SKY_HARBOR = fixture('Kim - Sky Harbor v03.cbz');
/** 20 pages. */
export const VELVET_SIGNAL = fixture('Velvet Signal.cbz');
/** A PDF of 12 pages with text and an outline, titled "Notes on Quiet Ferry". */
export const QUIET_FERRY = fixture('Quiet Ferry Notes.pdf');

/** The corpus in BOOKS_DIR, or the committed books alone when that is unset. */
export function corpus(): TestBook[] {
  if (process.env.BOOKS_DIR) return readManifest(process.env.BOOKS_DIR);
  process.stderr.write('BOOKS_DIR is unset: skipped the corpus, and used the committed books alone.\n');
  return fixtures;
}

/** Written by the Android build: Sky Harbor with a title, a note and a cover of its own, and Velvet Signal as a Ghost. */
export const ANDROID_BACKUP = { name: 'android.backup', path: path.resolve('tests/fixtures/android.backup') };
