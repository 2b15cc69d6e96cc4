import Constants from 'expo-constants';
import { apiAddress } from '../../src/config/apiAddress';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function addressIn({ setting = '', hostUri, release = false }) {
  process.env.EXPO_PUBLIC_API_URL = setting;
  Constants.expoConfig = { hostUri };
  globalThis.__DEV__ = !release;
  return apiAddress();
}

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('under Expo Go the API is on the computer that serves the bundle', () => {
  expect(addressIn({ hostUri: 'laptop.test:8081' })).toEqual({ value: 'http://laptop.test:3000' });
});

test('the setting comes first, and stray spaces and slashes are dropped', () => {
  expect(addressIn({ setting: ' https://shop.test/khata/ ', hostUri: 'laptop.test:8081' })).toEqual(
    {
      value: 'https://shop.test/khata',
    },
  );
});

test.each(['', 'shop.test', 'shop.test:3000', 'ftp://shop.test'])(
  '"%s" is no address',
  (setting) => {
    expect(addressIn({ setting })).toEqual({ error: 'api_address_invalid' });
  },
);

test.each([
  'http://shop.test',
  'HTTP://shop.test',
  'http://localhost.test',
  'http://127.0.0.1.test',
])('a release build refuses %s', (setting) => {
  expect(addressIn({ setting, release: true })).toEqual({ error: 'api_address_not_https' });
});

test.each([
  'https://shop.test',
  'http://localhost:3000',
  'http://127.0.0.1:3000',
  'http://[::1]:3000',
])('a release build takes %s', (setting) => {
  expect(addressIn({ setting, release: true })).toEqual({ value: setting });
});
