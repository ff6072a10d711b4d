import fs from 'node:fs';
import path from 'node:path';

import { QUIET_FERRY, VELVET_SIGNAL } from '../support/books';
import { longPdf } from '../support/pdfWriter';
import { WINDOWS } from '../support/windows';
import { gesturesAt } from './support/input';
import { books, madeFile } from './support/library';
import { device, eventually, frameOf, isAndroid, phone, screen } from './support/phone';

const onIos = isAndroid ? () => {} : test;

async function withCloudBook(options?) {
  await phone.launch();
  phone.offerFolder([{ ...VELVET_SIGNAL, name: `Shelf/${VELVET_SIGNAL.name}` }], options);
  await phone.press('Use cloud folder');
  await phone.cover('In the cloud');
}

async function expectToRead() {
  await phone.open();
  await phone.expectPixels(VELVET_SIGNAL, 1);
}

describe('the cloud folder', () => {
  test('is still granted after a restart, and downloads whatever the network state claims', async () => {
    await withCloudBook({ opaqueIds: true });
    await phone.restart();
    device.claimsOffline = true;
    const calls = [];
    device.onAccess = ({ call }) => void calls.push(call);
    await expectToRead();
    expect(calls).not.toContain('writeBytes');
  });

  test('opens in airplane mode when it lies on the device, even without our own native code', async () => {
    device.absentModules.add('CoordinatedFiles');
    await withCloudBook({ onDevice: true });
    device.setOnline(false);
    await expectToRead();
  });
});

test('"Open with" revives a killed app, and its file is taken once', async () => {
  phone.openWith(VELVET_SIGNAL);
  await phone.launch();
  await phone.expectPixels(VELVET_SIGNAL, 1);
  expect([books().length, device.process.latestUrl]).toEqual([1, null]);
});

test('an import goes on recording while the app is in the background', async () => {
  await phone.launch();
  const files = Array.from({ length: 12 }, (_, index) => madeFile(`${index}.pdf`, longPdf(index + 1)));
  await phone.pick(files);
  device.setAppState('background');
  await eventually(() => expect(books()).toHaveLength(12));
  device.setAppState('active');
  await phone.expectToast('12 imported');
});

onIos(
  'a file left in the Inbox is imported, and temporary files and decoded pictures are kept in bounds',
  async () => {
    const inbox = path.join(device.disk.documents, 'Inbox');
    device.handOver(VELVET_SIGNAL, inbox);
    await phone.launch();
    await phone.cover('Velvet Signal');
    await eventually(() => expect(fs.readdirSync(inbox)).toEqual([]));
    expect([...device.disk.excludedFromBackup].map((folder) => path.basename(folder))).toEqual(['temporary']);
    expect(device.imageMemoryLimit).toBeLessThan(Infinity);
  },
);

test('a sheet keeps fingers and screen readers from the page, and a note has room above the keyboard', async () => {
  await phone.launch();
  await phone.import([VELVET_SIGNAL]);
  await phone.open();
  expect(phone.views('RNSScreen').at(-1).props.navigationBarHidden).toBe(true);
  await phone.showChrome();
  // TalkBack moves a slider without a start or an end.
  (await phone.find('page-slider')).props.onRNCSliderValueChange({ nativeEvent: { value: 3 } });
  await phone.expectPages(3);

  const hidden = () =>
    screen
      .getAllByTestId('layer')
      .map(({ props }) =>
        isAndroid ? props.importantForAccessibility !== 'auto' : props.accessibilityElementsHidden,
      );
  await phone.press(phone.find('reader-settings'));
  await eventually(() => expect(hidden()).toEqual([true, false]));
  expect(gesturesAt({ x: 380, y: 200 }, 'Tap')).toEqual([]);
  await phone.press(phone.find('scrim', { includeHiddenElements: true }));
  await eventually(() => expect(hidden()).toEqual([false]));

  phone.resize(WINDOWS.phoneOnItsSide);
  device.keyboardHeight = WINDOWS.phoneOnItsSide.height / 2;
  await phone.press(phone.find('reader-bookmark'));
  await phone.press('Add note');
  const [fields] = phone.views('RCTScrollView', await phone.find('annotation-editor'));
  expect(frameOf(fields).height).toBeGreaterThanOrEqual(44);
});

test('without a WebView a PDF is read in the platform’s viewer, and its place is kept', async () => {
  device.webViewsFail = true;
  await phone.launch();
  await phone.pick([QUIET_FERRY]);
  await phone.press(phone.cover());
  expect(await phone.find('plain-pdf')).toHaveTextContent(/no search/);
  phone.views('PdfView')[0].props.onPageChanged(7, 12);
  await phone.press('Back');
  await phone.gone('reader');
  await phone.press(phone.cover());
  await phone.find('plain-pdf');
  expect(phone.views('PdfView').map(({ props }) => props.page)).toEqual([7]);

  device.webViewsFail = false;
  await phone.press('Retry');
  await phone.expectPixels(QUIET_FERRY, 7);
});
