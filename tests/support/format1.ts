import { readFileSync } from 'node:fs';
import path from 'node:path';

// Written by the first release. Every later version must open it whole: add fixtures, and never change this one.
const FIXTURE = path.resolve('tests/fixtures/library-format-1');

export const FORMAT_1_FILES = path.join(FIXTURE, 'library');
export const FORMAT_1_VALUES: [string, string][] = Object.entries(
  JSON.parse(readFileSync(path.join(FIXTURE, 'values.json'), 'utf8')),
);
