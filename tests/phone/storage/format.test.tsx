import fs from 'node:fs';
import path from 'node:path';

import { QUIET_FERRY } from '@/tests/support/books';

import { device, eventually, labelOf, phone } from '../support/phone';

// Written by the first release. Every later version must open it whole: add fixtures, and never change this one.
const FIXTURE = path.resolve('tests/fixtures/library-format-1');
const values: Record<string, string> = JSON.parse(fs.readFileSync(path.join(FIXTURE, 'values.json'), 'utf8'));

const installFiles = () =>
  fs.cpSync(path.join(FIXTURE, 'library'), path.join(device.disk.documents, 'library'), { recursive: true });

function expectEveryValue(state, exceptSlices: string[] = []) {
  for (const [key, text] of Object.entries(values)) {
    const [slice, field] = key.split('/');
    if (field && !exceptSlices.includes(slice))
      expect(state[slice]).toMatchObject({ [field]: JSON.parse(text) });
  }
}

test('a library of format 1 opens whole, with its covers and its reading place', async () => {
  installFiles();
  for (const [key, text] of Object.entries(values)) device.values.set(key, text);
  await phone.launch();
  expectEveryValue(phone.store.getState());
  expect(phone.store.getState().storageStatus.repair).toBeNull();

  await eventually(() =>
    expect(
      phone
        .covers()
        .map((cover) => [labelOf(cover).split(',')[0], phone.imageFiles(cover).filter(fs.existsSync).length])
        .sort(),
    ).toEqual([
      ['Ghost Tower', 1],
      ['Notes on Quiet Ferry', 1],
      ['Opal Orchard', 1],
      ['Paper Delta', 1],
      ['Remote Orchard', 0],
    ]),
  );
  await phone.open('Quiet Ferry');
  await phone.expectPixels(QUIET_FERRY, 3);
});

test('a snapshot of format 1 restores that library', async () => {
  installFiles();
  const { openStore } = require('@/src/infrastructure/store/persistence');
  const store = await openStore(require('@/app/rootReducer').storeDefinition);
  expectEveryValue(store.getState(), ['removals', 'session']);
});
