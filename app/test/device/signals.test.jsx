import { watchForeground } from '../../src/services/foreground';
import { phoneLanguage } from '../../src/services/locale';
import { watchOnline } from '../../src/services/network';
import { phone } from '../screens/support/phone';

const firstReading = () => new Promise(setImmediate);
const tellAll = (listeners, event) => listeners.forEach((tell) => tell(event));

test('the connection is reported at once, on each change, and no longer when stopped', async () => {
  const heard = [];
  phone.online = false;
  const stop = watchOnline((online) => heard.push(online));
  await firstReading();
  tellAll(phone.networkListeners, { isConnected: true, isInternetReachable: false });
  stop();
  tellAll(phone.networkListeners, { isConnected: false });

  expect(heard).toEqual([false, true]);
});

test('a slow first reading does not undo a later change', async () => {
  const heard = [];
  phone.online = false;
  watchOnline((online) => heard.push(online));
  tellAll(phone.networkListeners, { isConnected: true });
  await firstReading();

  expect(heard).toEqual([true]);
});

test('only an app on the screen is active', () => {
  const heard = [];
  const stop = watchForeground((active) => heard.push(active));
  ['inactive', 'background', 'active'].forEach((state) => tellAll(phone.appStateListeners, state));
  stop();
  tellAll(phone.appStateListeners, 'background');

  expect(heard).toEqual([false, false, true]);
});

test.each([
  ['ta', 'ta'],
  ['bn', 'en'],
  [null, 'en'],
])('a phone set to %s starts in %s', (languageCode, language) => {
  phone.languageCode = languageCode;
  expect(phoneLanguage()).toBe(language);
});
