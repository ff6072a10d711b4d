import { TURN_STYLES } from '@/src/features/settings/domain/readerSettings';
import { SKY_HARBOR } from '@/tests/support/books';
import { WINDOWS } from '@/tests/support/windows';

import { eventually, frameOf, phone, screen } from './support/phone';

const seventh = () => frameOf(screen.getByTestId('page-7'));

test.each(TURN_STYLES)('ten resizes from page 7 end on page 7 in %s', async (style) => {
  await phone.launch({ window: WINDOWS.phone });
  await phone.import([SKY_HARBOR]);
  await phone.open();
  await phone.setReader(`style-${style}`);
  for (let press = 0; press < 6; press++) await phone.key('ArrowRight');
  await phone.expectPages(7);

  for (const size of ['tablet', 'overlay', 'phoneOnItsSide', 'halfSplit', 'largeTablet']) {
    phone.resize(WINDOWS[size]);
    await eventually(() => expect(seventh().width).not.toBeCloseTo(WINDOWS.phone.width, 0));
    phone.resize(WINDOWS.phone);
    await eventually(() => expect(seventh().width).toBeCloseTo(WINDOWS.phone.width, 0));
  }
  await phone.expectPages(7);
  expect(phone.store.getState().session.current.page).toBe(7);
});
