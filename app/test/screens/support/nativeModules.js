// Runs before every test file. Only what needs a phone is replaced; the app's own code is real.
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { phone, subscription, wipePhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () => require('./standIns').asyncStorage);
jest.mock('expo-localization', () => require('./standIns').localization);
jest.mock('expo-network', () => require('./standIns').network);
jest.mock('expo-notifications', () => require('./standIns').notifications);
jest.mock('expo-print', () => require('./standIns').print);
jest.mock('expo-secure-store', () => require('./standIns').secureStore);
jest.mock('expo-sharing', () => require('./standIns').sharing);
jest.mock('expo-sms', () => require('./standIns').sms);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// FlashList's own jestSetup names an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...require('./standIns').listLayout,
}));
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: require('./storeMemory').create,
}));

// Long enough for a busy machine. A passing test never waits it out.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  jest.clearAllMocks();
  wipePhone();
  AppState.addEventListener.mockImplementation((_event, listener) =>
    subscription(phone.appStateListeners, listener),
  );
});
