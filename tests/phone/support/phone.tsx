import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler, type ComponentType } from 'react';
import { DeviceEventEmitter, Dimensions, View } from 'react-native';

import appJson from '@/app.json';
import type { TestBook } from '@/tests/support/books';
import { pagesWithColor, readPicture } from '@/tests/support/colors';
import type { WindowSize } from '@/tests/support/windows';

import { device, type OfferedFile } from './device';
import { isAndroid } from './disk';
import { beginGesture, frameOf, gesturesAt, pressElement, sendKey, type Point } from './input';
import { hostOf, reportLayouts, scrollHost } from './layout';
import { forgetQueriedTree, speedUpQueries } from './queries';

export { device, fireEvent, frameOf, isAndroid, screen, within };

const PATIENCE_MS = 30_000;
const POLL_MS = 10;
const EDGE_TAPS = { left: 0.05, middle: 0.5, right: 0.95 };

configure({ asyncUtilTimeout: PATIENCE_MS });

/** Repeats a check until it stops throwing, and gives its result. The app keeps running meanwhile. */
export async function eventually<Result>(
  check: () => Result,
  patience = PATIENCE_MS,
): Promise<Awaited<Result>> {
  const deadline = Date.now() + patience;
  for (;;) {
    const started = Date.now();
    try {
      return await check();
    } catch (error) {
      if (device.violations.length > 0) throw new Error(device.violations.join('\n\n'));
      if (Date.now() > deadline) throw error;
    }
    // A slow check must leave the app, which shares this thread, as much time as it takes.
    await sleep(Math.max(POLL_MS, Date.now() - started));
  }
}

/** Waits for a query to match, and gives the topmost match. */
function topmost(query: () => unknown[], wanted: string) {
  return eventually(() => {
    const element = query().at(-1);
    if (element) return element;
    const texts = screen.queryAllByText(/./).map((text) =>
      hostOf(text)
        .children.map((part) => part.text)
        .join(''),
    );
    throw new Error(`Found no ${wanted}. The screen says: ${texts.join(' | ')}`);
  });
}

let unmount: (() => void) | undefined;

interface LaunchOptions {
  window?: WindowSize;
  /** Mounts this in place of the app. It is a function so that it can `require` from the new process. */
  root?: () => ComponentType;
  /** False for a launch that is not expected to reach the library or the reader. */
  ready?: boolean;
}

/** The app on a phone, driven as a person would drive it. */
export const phone = {
  /** Starts the app. Modules that are required from now on are the ones that it runs. */
  async launch({ window, root, ready = !root }: LaunchOptions = {}) {
    if (!device.process.alive) phone.kill();
    device.appState = 'active';
    phone.resize({ ...device.window, ...window });
    const App = root ? root() : require('@/app/App').App;
    const owner = device.process;
    let layoutDue = false;
    const scheduleLayout = () => {
      forgetQueriedTree();
      if (layoutDue) return;
      layoutDue = true;
      setImmediate(() => {
        layoutDue = false;
        if (owner.alive) reportLayouts(hostOf(screen.root));
      });
    };
    owner.subscribe('resized', scheduleLayout);
    // For the benchmark, whose production React has no Profiler.
    globalThis.onReactCommit = scheduleLayout;
    ({ unmount } = render(
      <Profiler id="app" onRender={scheduleLayout}>
        <View style={{ flex: 1 }}>
          <App />
        </View>
      </Profiler>,
    ));
    speedUpQueries(screen.UNSAFE_root);
    if (!ready) return;
    await phone.find(/^(import-button|reader)$/);
    await eventually(() =>
      expect(require('@/src/infrastructure/navigation/routes').navigationRef.isReady()).toBe(true),
    );
  },

  /** Ends the app at once, with no chance to save. Modules that are required afterwards are fresh. */
  kill() {
    device.process.kill();
    unmount?.();
    forgetQueriedTree();
    unmount = undefined;
    device.process = device.newProcess();
    jest.resetModules();
  },

  /** Sends the app to the background, lets it save, and ends it. */
  async quit() {
    device.setAppState('background');
    await require('@/src/infrastructure/store/persistence').flushStorage();
    phone.kill();
  },

  async restart(options?: LaunchOptions) {
    await phone.quit();
    await phone.launch(options);
  },

  /** The running app's Redux store. */
  get store() {
    return require('@/app/store').opening.get().store;
  },

  resize(size: WindowSize & { fontScale?: number }) {
    device.window = { ...device.window, ...size };
    Dimensions.set({ window: device.window, screen: device.window });
    device.process.events.emit('resized');
  },

  find: (testId: string | RegExp, options?: object) =>
    topmost(() => screen.queryAllByTestId(testId, options), `test ID ${testId}`),

  /** Waits until nothing has this test ID. */
  gone: (testId: string | RegExp) =>
    eventually(() =>
      expect(screen.queryAllByTestId(testId, { includeHiddenElements: true })).toHaveLength(0),
    ),

  /** Moves a slider and lets go. */
  async slide(testId: string, value: number) {
    const { props } = await phone.find(testId);
    props.onRNCSliderSlidingStart?.({ nativeEvent: { value } });
    props.onRNCSliderValueChange({ nativeEvent: { value } });
    props.onRNCSliderSlidingComplete({ nativeEvent: { value } });
  },

  findText: (text: string | RegExp) => topmost(() => screen.queryAllByText(text), `text ${text}`),

  /** The topmost button, tab, menu item or other control with this label. */
  control: (label: string | RegExp) =>
    topmost(
      () => screen.queryAllByRole(/button|tab$|menuitem|radio|switch|checkbox|link/, { name: label }),
      `control ${label}`,
    ),

  /** Presses a control, given by its label or as an element. */
  async press(target) {
    pressElement(
      typeof target === 'string' || target instanceof RegExp ? await phone.control(target) : await target,
    );
  },

  async longPress(element) {
    fireEvent(await element, 'longPress', { nativeEvent: { pageX: 100, pageY: 100 } });
  },

  /** Replaces the text of the field with this label. */
  async type(label: string | RegExp, text: string) {
    const inputs = () => screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput');
    fireEvent.changeText(await topmost(inputs, `field ${label}`), text);
  },

  /** Presses a key such as `ArrowLeft`, `Space` or `KeyB`, once the app listens for keys. */
  async key(code: string, { shift = false } = {}) {
    await eventually(() => expect(device.process.hearsKeys).toBe(true));
    sendKey(code, shift);
  },

  /** Android's Back. */
  back: () => DeviceEventEmitter.emit('hardwareBackPress'),

  scroll: (scrollView, offset: Partial<Point>) => scrollHost(hostOf(scrollView), offset),

  /** The host views of one native type: ExpoImage, PagerView, PdfView, WebView, RCTScrollView… */
  views: (type: string, inside = screen.root) => inside.findAll((element) => element.type === type),

  /** Begins the topmost gesture of a kind at a point of the window. Go on with `update` and `end`. */
  async gesture(kind: 'Tap' | 'LongPress' | 'Pan' | 'Pinch', point: Point, taps = 1) {
    const fits = ({ gesture }) => (gesture.config.numberOfTaps ?? 1) === taps && gesture.handlerTag > 0;
    const found = await topmost(() => gesturesAt(point, kind).filter(fits).slice(0, 1), `${kind} gesture`);
    return beginGesture(found, point);
  },

  async tapPage(zone: keyof typeof EDGE_TAPS) {
    const { x, y, width, height } = frameOf(await phone.find('reader'));
    (await phone.gesture('Tap', { x: x + width * EDGE_TAPS[zone], y: y + height / 2 })).end();
  },

  /** Presses a button that opens a picker, and chooses the files. */
  async pick(files: OfferedFile[], button = phone.find('import-button')) {
    device.nextPick = files;
    await phone.press(button);
    await eventually(() => expect(device.nextPick).toEqual([]));
  },

  /** Imports the books, and waits for the toast that counts them. */
  async import(books: OfferedFile[], toast: string | RegExp = `${books.length} imported`) {
    await phone.pick(books);
    await phone.expectToast(toast);
  },

  expectToast: (text: string | RegExp) =>
    eventually(async () => expect(await phone.find('toast')).toHaveTextContent(text, { exact: false })),

  /** "Open with…". Before a launch, it is what starts the app. */
  openWith(file: OfferedFile) {
    phone.sendUrl(device.handOver(file, path.join(device.disk.documents, 'Inbox')));
  },

  /** Shares files to the app from another one. Before a launch, it is what starts the app. */
  shareIn(files: OfferedFile[]) {
    const groupFolder = device.disk.newFolder(path.join(device.disk.appFolder, 'group'));
    device.incomingShares = files.map((file) => ({ file, uri: device.handOver(file, groupFolder) }));
    phone.sendUrl(`${appJson.expo.scheme}://expo-sharing`);
  },

  sendUrl(url: string) {
    device.process.latestUrl = url;
    if (unmount) {
      device.setAppState('background');
      device.process.events.emit('url', url);
      device.setAppState('active');
    }
  },

  /** Drops files from the app alongside on a native drop area, by default the topmost. */
  async drop(files: OfferedFile[], area?) {
    const target = area ?? (await topmost(() => phone.views('ExpoDragDropContentView'), 'drop area'));
    const assets = files.map((file) => ({
      uri: device.handOver(file, device.disk.cache),
      fileName: file.name,
      type: 'application/octet-stream',
    }));
    target.props.onDrop({ nativeEvent: { assets } });
  },

  /** A folder in another app that holds these files, and that the next folder picker will grant. */
  offerFolder(files: OfferedFile[], { opaqueIds = false, onDevice = false } = {}) {
    const folder = device.disk.newFolder();
    for (const file of files) {
      fs.mkdirSync(path.dirname(path.join(folder, file.name)), { recursive: true });
      fs.copyFileSync(file.path, path.join(folder, file.name));
    }
    device.nextFolder = { path: folder, opaqueIds, onDevice };
    return folder;
  },

  covers: () => screen.queryAllByTestId('book-cover'),

  /** The first cover whose label holds this text. */
  cover: (title = '') =>
    topmost(
      () =>
        phone
          .covers()
          .filter((cover) => labelOf(cover).includes(title))
          .slice(0, 1),
      `cover ${title}`,
    ),

  /** Opens a book, and waits until one of its pages is drawn. */
  async open(title?: string) {
    await phone.press(phone.cover(title));
    await phone.find(/^page-\d+$/);
  },

  async showChrome() {
    if (!screen.queryByTestId('page-indicator')) await phone.tapPage('middle');
    await phone.find('page-indicator');
  },

  async closeBook() {
    await phone.showChrome();
    await phone.press('Close book');
    await phone.gone('reader');
  },

  /** Opens the book's settings, presses controls such as `direction-rtl` or `trim`, and closes them. */
  async setReader(...testIds: string[]) {
    await phone.showChrome();
    await phone.press(phone.find('reader-settings'));
    const fold = await phone.find('more-settings');
    if (testIds.some((testId) => !screen.queryByTestId(testId))) await phone.press(fold);
    for (const testId of testIds) await phone.press(phone.find(testId));
    await phone.key('Escape');
    await phone.gone(testIds[0]);
  },

  /** The numbers of the drawn pages that lie in the window, from left to right and top to bottom. */
  visiblePages(): number[] {
    const { width, height } = device.window;
    return screen
      .queryAllByTestId(/^page-\d+$/, { includeHiddenElements: true })
      .map((element) => ({ page: Number(element.props.testID.slice('page-'.length)), ...frameOf(element) }))
      .filter((frame) => frame.opacity > 0 && frame.x + frame.width > 1 && frame.x < width - 1)
      .filter((frame) => frame.y + frame.height > 1 && frame.y < height - 1)
      .sort((a, b) => a.x - b.x || a.y - b.y)
      .map(({ page }) => page);
  },

  expectPages: (...pages: number[]) => eventually(() => expect(phone.visiblePages()).toEqual(pages)),

  /** The files that the images inside an element point to. */
  imageFiles: (element) =>
    phone.views('ExpoImage', element).flatMap(({ props }) => (props.uri ? [device.pathOf(props.uri)] : [])),

  /** The #rrggbb colour that an element's images show at a point given as fractions of the element. */
  async colorAt(element, across: number, down: number): Promise<string> {
    const frame = frameOf(element);
    const point = { x: frame.x + across * frame.width, y: frame.y + down * frame.height };
    for (const image of phone.views('ExpoImage', element).reverse()) {
      const { x, y, width, height } = frameOf(image);
      const inImage = [(point.x - x) / width, (point.y - y) / height] as const;
      if (!image.props.uri || !inImage.every((fraction) => fraction >= 0 && fraction <= 1)) continue;
      return (await readPicture(fs.readFileSync(device.pathOf(image.props.uri)))).colorAt(...inImage);
    }
    throw new Error(`No image covers ${across}, ${down} of the element`);
  },

  /** Waits until the frame of this page points to that page's own pixels. */
  expectPixels: (book: TestBook, page: number) =>
    eventually(async () => {
      const color = await phone.colorAt(await phone.find(`page-${page}`), ...book.expected.probe);
      expect(pagesWithColor(book, color)).toContain(page);
    }),
};

export const labelOf = (element): string =>
  element.props['aria-label'] ?? element.props.accessibilityLabel ?? '';
