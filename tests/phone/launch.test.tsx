import { phone } from './support/phone';

test('an empty library opens without starting the engine', async () => {
  await phone.launch();
  await phone.findText('No books yet');
  expect(phone.views('WebView')).toEqual([]);
});
