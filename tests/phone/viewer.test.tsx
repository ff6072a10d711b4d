import { setImmediate } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

import { fixture, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';
import { WINDOWS } from '@/tests/support/windows';

import { isAndroid } from './support/disk';
import { eventually, fireEvent, frameOf, phone, screen } from './support/phone';

const { width, height } = WINDOWS.phone;
const MIDDLE = { x: width / 2, y: height / 2 };

const native = (type: string) => phone.views(type, screen.UNSAFE_root);
const pager = () => native('PagerView')[0].props;
const lookOf = (page: number) => frameOf(screen.getByTestId(`page-${page}`));
const near = (value: number) => expect.closeTo(value, 0);
const expectLook = (page: number, look: object) => eventually(() => expect(lookOf(page)).toMatchObject(look));
const drawnPdfPages = () =>
  native('PdfView').flatMap((view) => (frameOf(view).opacity > 0 ? [view.props.page] : []));

async function read(book) {
  await phone.launch({ window: WINDOWS.phone });
  await phone.import([book]);
  await phone.open();
}

const middleSlot = () => {
  const { children } = native('PagerView')[0];
  return frameOf(children[(children.length - 1) / 2].children[0]).x;
};

async function dragPager(pages: number) {
  const before = middleSlot();
  pager().drag(pages);
  await eventually(() => expect(middleSlot()).not.toBe(before));
}

/** The stand-in reports that it is idle two ticks after the release. */
async function releasePager() {
  pager().release();
  await setImmediate();
  await setImmediate();
}

test('the native pager drives scroll and stack, both ways, with a fixed number of children', async () => {
  await read(SKY_HARBOR);
  const slots = native('PagerView')[0].children.length;
  await dragPager(0.5);
  await expectLook(1, { x: near(-width / 2) });
  await expectLook(2, { x: near(width / 2) });
  await releasePager();
  await phone.expectPages(2);

  for (const page of [4, 6]) {
    await dragPager(2);
    await releasePager();
    await phone.expectPages(page);
  }
  await eventually(() => expect(middleSlot()).toBe(0));
  await phone.expectPages(6);
  expect(native('PagerView')[0].children.length).toBe(slots);

  await dragPager(0.7);
  await expectLook(7, { x: near(0.3 * width) });
  phone.resize(WINDOWS.overlay);
  await expectLook(6, { x: near(0), width: near(320) });
  await releasePager();
  phone.resize(WINDOWS.phone);
  await expectLook(6, { x: near(0), width: near(width) });

  await phone.key('Home');
  await phone.setReader('style-stack', 'direction-rtl');
  await phone.expectPages(1);
  await dragPager(-0.5);
  await expectLook(1, { x: near(width / 2), opacity: 1 });
  await expectLook(2, { x: near(0), opacity: 1 });
  await dragPager(-0.25);
  await releasePager();
  await phone.expectPages(2);
  await phone.expectPixels(SKY_HARBOR, 2);
});

test('a fade follows the finger, and a zoom takes the drag from the pager', async () => {
  await read(VELVET_SIGNAL);
  await phone.setReader('style-crossfade');
  expect(native('PagerView').length).toBe(0);
  const swipe = await phone.gesture('Pan', { x: 300, y: 400 });
  swipe.update({ x: 300 - width / 2 });
  await expectLook(1, { x: near(0), opacity: expect.closeTo(0.5) });
  swipe.end();
  await phone.expectPages(2);

  await phone.setReader('style-scroll');
  const pinch = await phone.gesture('Pinch', MIDDLE);
  pinch.update({ scale: 3 });
  pinch.end();
  await expectLook(2, { width: near(3 * width), x: near(-width) });
  await eventually(() => expect(pager().scrollEnabled).toBe(false));
  const sharp = () => phone.views('ExpoImage', screen.getByTestId('page-2')).at(-1);
  await eventually(() => expect(sharp().props.style).toMatchObject({ width: near(3 * width) }));

  const pan = await phone.gesture('Pan', { x: 380, y: 400 });
  pan.update({ x: -300 });
  pan.end();
  await expectLook(2, { x: near(-2 * width) });
  // The rest of the zoomed page comes first.
  await phone.key('ArrowRight');
  await expectLook(2, { x: near(0), width: near(3 * width) });
  for (let step = 0; step < 4; step++) await phone.key('ArrowRight');
  await expectLook(3, { x: near(0), width: near(width) });
  await eventually(() => expect(pager().scrollEnabled).toBe(true));
});

test('a screen reader can turn pages and reach the controls, and hears of no neighbour', async () => {
  await read(fixture('bad-page-image'));
  const act = (actionName: string) =>
    fireEvent(screen.getByLabelText(/^Book, at/), 'accessibilityAction', { nativeEvent: { actionName } });
  ['next', 'next', 'next', 'previous'].forEach(act);
  await phone.expectPages(3);
  expect(screen.getByLabelText('Book, at 3 of 6')).toBeTruthy();
  await eventually(() => expect(screen.queryAllByTestId(/^page-(error-)?\d/).length).toBe(1));
  act('next');
  expect(await phone.find('page-error-4')).toHaveTextContent(/damaged/);
  act('menu');
  await phone.find('page-indicator');
});

if (!isAndroid)
  test('react-native-pdf draws a plain page at rest, and gives way to the engine otherwise', async () => {
    await read(QUIET_FERRY);
    await eventually(() => expect(drawnPdfPages()).toEqual([1]));
    expect(frameOf(native('PdfView')[0])).toMatchObject(lookOf(1));

    await dragPager(0.6);
    await eventually(() => expect(drawnPdfPages()).toEqual([]));
    expect(native('PdfView').length).toBe(1);
    await releasePager();
    await eventually(() => expect(drawnPdfPages()).toEqual([2]));

    await phone.setReader('style-continuous');
    await eventually(() => expect(native('PdfView').length).toBe(0));
    await phone.expectPixels(QUIET_FERRY, 2);
  });

test("Android's mouse wheel turns a page a notch and zooms with Control, but not under a dialog", async () => {
  await read(SKY_HARBOR);
  let time = 0;
  const roll = (notchesUp: number, control = false) =>
    DeviceEventEmitter.emit('mouseWheel', {
      ...MIDDLE,
      notchesUp,
      notchesRight: 0,
      control,
      time: (time += 50),
    });
  roll(-1);
  roll(-1);
  await phone.expectPages(3);

  await phone.key('KeyB');
  await phone.press('Add note');
  await phone.find('annotation-editor');
  roll(-1);
  await phone.key('Escape');
  await phone.gone('annotation-editor');
  roll(1);
  await phone.expectPages(2);

  roll(1.4, true);
  await expectLook(2, { width: near(2 * width) });
});
