import { fixture, QUIET_FERRY } from '@/tests/support/books';

import { beginGesture, gesturesAt } from './support/input';
import { device, eventually, frameOf, labelOf, phone, screen } from './support/phone';

const centre = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const labelsOf = (testId) => screen.queryAllByTestId(testId).map(labelOf);

async function goToMatch(query) {
  await phone.key('KeyF');
  await phone.type('Search in Book', query);
  await phone.press(phone.find('search-hit'));
}

test('the contents and the search of a PDF lead to their pages', async () => {
  const { outline, search } = QUIET_FERRY.expected;
  await phone.launch();
  await phone.import([QUIET_FERRY]);
  await phone.open();
  await phone.showChrome();
  await phone.press(phone.find('reader-toc'));
  await eventually(() =>
    expect(labelsOf('toc-entry')).toEqual(
      outline.map(({ title, page }) => expect.stringContaining(`${title}, page ${page}`)),
    ),
  );
  await phone.press(screen.getAllByTestId('toc-entry')[4]);
  await phone.expectPages(outline[4].page);

  await phone.press(phone.find('reader-search'));
  for (const { query, pages, count } of search) {
    await phone.type('Search in Book', query);
    await eventually(() => {
      const hitPages = labelsOf('search-hit').map((label) => Number(/^Page (\d+), /.exec(label)[1]));
      expect([[...new Set(hitPages)], hitPages.length, screen.queryAllByText('Stop').length]).toEqual([
        pages,
        count,
        0,
      ]);
    });
  }
});

test('a word on a rotated page is extended, copied, highlighted and kept', async () => {
  const book = fixture('pdf-rotated');
  const { query, pages } = book.expected.search[2];
  const [firstWord] = query.split(' ');
  await phone.launch();
  await phone.import([book]);
  await phone.open();
  await goToMatch(query);
  await phone.expectPages(pages[0]);
  const phrase = await eventually(() => frameOf(screen.getByTestId('match-mark')));
  await phone.press('End search');

  // The line runs up the page.
  const pressFirstWord = async () => {
    const point = { x: centre(phrase).x, y: phrase.y + phrase.height - 2 };
    const hold = gesturesAt(point, 'Pan').find(({ gesture }) => gesture.config.testId === 'viewer-hold');
    beginGesture(hold, point).end();
    return phone.find('selection-mark');
  };
  const word = frameOf(await pressFirstWord());
  await phone.press('Copy');
  await eventually(() => expect(labelsOf('selection-mark')).toEqual([]));
  expect(device.clipboard).toBe(firstWord);

  await pressFirstWord();
  const handle = centre(frameOf(await phone.find('selection-end')));
  const drag = await phone.gesture('Pan', handle);
  drag.update({ absoluteY: handle.y - phrase.height + word.height });
  drag.end();
  await eventually(() =>
    expect(frameOf(screen.getByTestId('selection-mark')).height).toBeCloseTo(phrase.height, 0),
  );
  await phone.press('Highlight');
  await phone.type('Note', 'key');
  await phone.press('Save');
  await phone.closeBook();

  await phone.restart();
  await phone.press('Notes');
  expect(labelOf(await phone.find('annotation-row'))).toContain(`Page ${pages[0]}, ${query}, key`);
  await phone.press(phone.find('annotation-row'));
  await phone.expectPages(pages[0]);
  await eventually(() => expect(frameOf(screen.getByTestId('highlight-mark'))).toEqual(phrase));
});

test("a book's text is read while the query is typed, and no longer after Stop", async () => {
  await phone.launch();
  await phone.import([QUIET_FERRY]);
  await phone.open();
  const { engineClient: engine } = require('@/src/infrastructure/engineClient/engineClient');
  // As in a very long book, no job ends by itself.
  const { mock } = jest.spyOn(engine, 'search').mockReturnValue(new Promise(() => {}));
  const jobs = () => mock.calls.map(([, query, , , { signal }]) => [query, signal.aborted ? 'ended' : 'on']);

  await phone.key('KeyF');
  await eventually(() => expect(jobs()).toEqual([['', 'on']]));
  for (const query of ['f', 'fe']) {
    await phone.type('Search in Book', query);
    await eventually(() => expect(jobs().at(-1)).toEqual([query, 'on']));
  }
  expect(jobs()).toEqual([
    ['', 'on'],
    ['f', 'ended'],
    ['fe', 'on'],
  ]);

  await phone.press('Stop');
  await eventually(() => expect(jobs().map(([, state]) => state)).toEqual(['ended', 'ended', 'ended']));
});
