import { phone, subscription } from './phone';

function write(pairs) {
  // Android's own words for it.
  if (phone.storageFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  pairs.forEach(([key, value]) => phone.values.set(key, value));
}

const read = (key) => phone.values.get(key) ?? null;

export const asyncStorage = {
  getItem: async (key) => read(key),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  setItem: async (key, value) => write([[key, value]]),
  multiSet: async (pairs) => write(pairs),
  removeItem: async (key) => void phone.values.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => phone.values.delete(key)),
  getAllKeys: async () => [...phone.values.keys()],
};

export const secureStore = {
  getItemAsync: async (key) => phone.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.secrets.set(key, value),
  deleteItemAsync: async (key) => void phone.secrets.delete(key),
};

export const localization = {
  getLocales: () => [{ languageCode: phone.languageCode, regionCode: 'IN' }],
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
  addNetworkStateListener: (listener) => subscription(phone.networkListeners, listener),
};

const permission = async () => ({ granted: phone.notificationsAllowed });

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(permission),
  requestPermissionsAsync: jest.fn(permission),
  scheduleNotificationAsync: jest.fn(async ({ content }) => void phone.notifications.push(content)),
};

export const print = {
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = require('expo-file-system');
    const pdf = new File(Paths.cache, 'Print', `${phone.printedHtml.push(html)}.pdf`);
    pdf.create({ intermediates: true });
    pdf.write(html);
    return { uri: pdf.uri, numberOfPages: 1 };
  }),
};

export const sharing = {
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async (uri, options) => void phone.sharedFiles.push({ uri, ...options })),
};

export const sms = {
  isAvailableAsync: jest.fn(async () => true),
  sendSMSAsync: jest.fn(async (to, text) => {
    phone.textMessages.push({ to, text });
    return { result: 'unknown' };
  }),
};

const boxOfHeight = (height) => () => ({ x: 0, y: 0, width: 360, height });

export const listLayout = {
  measureParentSize: boxOfHeight(740),
  measureFirstChildLayout: boxOfHeight(740),
  measureItemLayout: boxOfHeight(64),
};
