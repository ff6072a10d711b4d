import { QUIET_FERRY, SKY_HARBOR } from '@/tests/support/books';
import { WINDOWS } from '@/tests/support/windows';

import { device, eventually, frameOf, labelOf, phone, screen, within } from './support/phone';
import { INSETS } from './support/safeArea';

const CONTROL = /button|tab$|menuitem|radio|switch|checkbox|link/;

const scrollerOf = (element) =>
  element && (element.type === 'RCTScrollView' ? element : scrollerOf(element.parent));

/** Controls that stick out of the window, or lie under a system bar where no scrolling can free them. */
function misplaced(scope) {
  const { width, height } = device.window;
  const controls = scope.queryAllByRole(CONTROL).filter((control) => frameOf(control).height < height);
  expect(controls.length).toBeGreaterThan(1);
  return controls
    .filter((control) => {
      const frame = frameOf(control);
      const scroller = scrollerOf(control);
      const across = frame.x >= -1 && frame.x + frame.width <= width + 1;
      const down = frame.y >= INSETS.top - 1 && frame.y + frame.height <= height - INSETS.bottom + 1;
      return !((across || scroller?.props.horizontal) && (down || (scroller && !scroller.props.horizontal)));
    })
    .map((control) => `${labelOf(control)} ${JSON.stringify(frameOf(control))}`);
}

const expectFit = (testId?: string) =>
  eventually(
    async () => expect(misplaced(testId ? within(await phone.find(testId)) : screen)).toEqual([]),
    5000,
  );

async function expectSheetFits() {
  await phone.control('Close');
  await expectFit();
  await phone.key('Escape');
  await eventually(() => expect(screen.queryAllByLabelText('Close')).toEqual([]));
}

test('with 200% text in the narrowest window, controls stay in it and clear of the system bars', async () => {
  await phone.launch({ window: { ...WINDOWS.overlay, fontScale: 2 } });
  await expectFit();
  await phone.import([SKY_HARBOR, QUIET_FERRY]);
  await expectFit();
  for (const sheet of ['Sort', 'Side Menu']) {
    await phone.press(sheet);
    await expectSheetFits();
  }
  await phone.press('Select');
  await phone.press('Select all');
  await phone.findText('2 selected');
  await expectFit();
  await phone.press('Done');
  await phone.control('Select');

  await phone.longPress(phone.cover());
  await phone.press('Info/Edit');
  await phone.control('Save');
  await expectFit();
  await phone.press('Back');
  await phone.press('Settings');
  await phone.control('Clear cache');
  await expectFit();
  await phone.press('Library');

  await phone.open('Quiet Ferry');
  await phone.showChrome();
  await expectFit('reader');
  await phone.press(phone.find('reader-settings'));
  await expectSheetFits();
  await phone.key('KeyB');
  await phone.press('Add note');
  await expectSheetFits();
});
