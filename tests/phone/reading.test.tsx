import { fixture } from '../support/books';
import { drawPage, panelPage, PANELS, writeComic } from '../support/comics';
import { WINDOWS } from '../support/windows';
import { beginGesture, gesturesAt } from './support/input';
import { madeFile } from './support/library';
import { eventually, frameOf, isAndroid, phone, screen } from './support/phone';

const near = (value: number) => expect.closeTo(value, 0);
const lookOf = (page: number) => frameOf(screen.getByTestId(`page-${page}`));

async function read(book) {
  await phone.launch();
  await phone.import([book]);
  await phone.open();
}

const readComic = async (pages) => read(madeFile('Comic.cbz', await writeComic(pages)));
const tap = async (point) => (await phone.gesture('Tap', point)).end();

/** Waits until a point of a page, in fractions of it, is in the middle of the window. */
const expectCentred = (page, x, y, { width, height } = WINDOWS.phone) =>
  eventually(() => {
    const look = lookOf(page);
    expect([(width / 2 - look.x) / look.width, (height / 2 - look.y) / look.height]).toEqual([
      expect.closeTo(x, 1),
      expect.closeTo(y, 1),
    ]);
  });

test('a double tap reads by panel, over the page turn and through a resize', async () => {
  const expectPanel = (page, [x, y, w, h], window?) =>
    expectCentred(page, (x + w / 2) / 600, (y + h / 2) / 900, window);
  await readComic([panelPage(), panelPage()]);
  const point = { x: 130, y: 230 };
  const [found] = await eventually(() => {
    const gestures = gesturesAt(point, 'Tap');
    expect(gestures[0].gesture.handlerTag).toBeGreaterThan(0);
    return gestures;
  });
  [1, 2].forEach(() => beginGesture(found, point).end());
  for (const panel of PANELS) {
    await expectPanel(1, panel);
    await phone.tapPage('right');
  }
  await expectPanel(2, PANELS[0]);
  phone.resize(WINDOWS.halfSplit);
  await expectPanel(2, PANELS[0], WINDOWS.halfSplit);
});

test('a book of double pages is read half by half, and keeps its half through a rotation', async () => {
  const [left, right] = ['#2040c0', '#20a040'];
  const expectColor = (across, color) =>
    eventually(async () =>
      expect(await phone.colorAt(screen.getByTestId('page-1'), across, 0.5)).toBe(color),
    );
  await readComic([1, 2, 3].map(() => drawPage([1200, 900], left, [[600, 0, 600, 900, right]])));
  await expectColor(0.9, left);
  await phone.tapPage('right');
  await expectColor(0.1, right);
  phone.resize(WINDOWS.phoneOnItsSide);
  await expectColor(0.1, left);
  phone.resize(WINDOWS.phone);
  await expectColor(0.1, right);
});

test('strips open at the window’s width, and a tap goes on by a screenful', async () => {
  await readComic([1, 2, 3].map(() => drawPage([400, 4000])));
  await phone.tapPage('right');
  await eventually(() => expect(lookOf(1)).toMatchObject({ y: near(-0.9 * 844), width: near(390) }));
  phone.resize(WINDOWS.tablet);
  await eventually(() =>
    expect(lookOf(1)).toMatchObject({ y: near((-0.9 * 844 * 700) / 390), width: near(700) }),
  );
});

test('a link is followed with one tap, and Back returns', async () => {
  const book = fixture('pdf-link');
  const { at, toPage } = book.expected.link;
  await read(book);
  const { x, y, width, height } = lookOf(1);
  // The page's links arrive a moment after its picture.
  await eventually(async () => {
    await tap({ x: x + at[0] * width, y: y + at[1] * height });
    await eventually(() => expect(phone.visiblePages()).toEqual([toPage]), 1000);
  });
  const wayBack = await phone.control('Back to page 1');
  if (isAndroid) phone.back();
  else await phone.press(wayBack);
  await phone.expectPages(1);
});
