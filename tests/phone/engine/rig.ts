import fs from 'node:fs';
import path from 'node:path';

import { pagesWithColor, readPicture } from '@/tests/support/colors';

import { cloneFile } from '../support/disk';
import { device, phone } from '../support/phone';

export const JOB = { priority: 'screen' };
export const BOX = { width: 780, height: 1688 };

/** Starts the engine's host alone, and gives the engine of that launch. */
export async function launchEngine() {
  await phone.launch({ root: () => require('@/src/infrastructure/engineClient/EngineHost').EngineHost });
  return require('@/src/infrastructure/engineClient/engineClient').engineClient;
}

export const onDisk = (stored: string) =>
  device.pathOf(require('@/src/infrastructure/files/location').nativeUri(stored));

/** Puts a file where the app keeps its books. */
export function placeBook({ path: source }: { path: string }) {
  fs.mkdirSync(onDisk('books'), { recursive: true });
  const hash = `book${fs.readdirSync(onDisk('books')).length}`;
  const file = { path: `books/${hash}`, size: fs.statSync(source).size, hash };
  cloneFile(source, onDisk(file.path));
  return file;
}

export const scratchFile = () => path.join(device.disk.newFolder(), 'book');

export const bytesAt = (tile: { path: string }) => fs.readFileSync(onDisk(tile.path));

/** The colour that a picture's tiles show at a point of the page. */
export async function colorAt({ tiles }, x: number, y: number) {
  const tile = tiles.findLast(({ rect }) => rect.y <= y);
  const { rect } = tile;
  return (await readPicture(bytesAt(tile))).colorAt((x - rect.x) / rect.w, (y - rect.y) / rect.h);
}

export async function expectPage(engine, book, file, page: number) {
  const picture = await engine.picture(file, { page, box: BOX }, JOB);
  expect(pagesWithColor(book, await colorAt(picture, ...book.expected.probe))).toContain(page);
  return picture;
}
