// Importing this starts a real server for the test file, and gives each test a fresh install.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { startServer } from '../../../../backend/test/support/runningServer';
import { App } from '../../../App';
import { createAccountApi } from '../../../src/lib/endpoints';
import { useBookStore } from '../../../src/stores/bookStore';
import { stopApp } from '../../../src/stores/sessionStore';
import { useSyncStore } from '../../../src/stores/syncStore';
import { phone } from './phone';
import { startRelay } from './relay';
import { forgetStores } from './storeMemory';

export { phone };
export let server;
export let relay;

let rendered = null;
let numbersUsed = 0;

beforeAll(async () => {
  server = await startServer();
  relay = await startRelay(() => server.url);
  process.env.EXPO_PUBLIC_API_URL = relay.url;
  // Sync updates the screen when it likes, so updates outside act() are no fault here.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await quit();
  relay.fault = null;
});

afterAll(() => Promise.all([relay?.stop(), server?.stop()]));

/** A mobile number that this file's server has not seen. */
export const newNumber = () => String(98765_00000 + (numbersUsed += 1));

export async function press(testID) {
  const control = await screen.findByTestId(testID);
  await waitFor(() => expect(control).toBeEnabled());
  await act(async () => void fireEvent.press(control));
}

export async function type(testID, text) {
  const field = await screen.findByTestId(testID);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Takes a test id, or a pattern of text. `toBeNull` would print a whole React tree at each poll. */
export const untilGone = (what) =>
  waitFor(() => {
    const found =
      what instanceof RegExp ? screen.queryAllByText(what) : screen.queryAllByTestId(what);
    expect(found.length).toBe(0);
  });

export async function launch() {
  rendered = render(<App />);
  await untilGone('app-starting');
}

export async function quit() {
  if (!rendered) return;
  // The process would end, and take its requests with it.
  const { online } = phone;
  phone.online = false;
  relay.cutConnections();
  await act(stopApp);
  rendered.unmount();
  rendered = null;
  await stopApp();
  forgetStores();
  phone.online = online;
}

export async function restart() {
  await quit();
  await launch();
}

async function setOnline(online) {
  phone.online = online;
  await act(async () => phone.networkListeners.forEach((tell) => tell({ isConnected: online })));
}

export const goOffline = () => setOnline(false);
export const goOnline = () => setOnline(true);

/** 'background' or 'active'. */
export const setAppState = (state) =>
  act(async () => phone.appStateListeners.forEach((tell) => tell(state)));

/** From Welcome to the code field. Gives the code that the server printed. */
export async function askForCode(number) {
  await type('phone-input', number);
  await press('send-code');
  await screen.findByTestId('code-input');
  return server.codeFor(number);
}

export async function signIn(number) {
  await type('code-input', await askForCode(number));
  await press('verify-code');
  await untilGone('code-input');
}

export async function setUpShop({
  name = 'Gupta Kirana',
  address = '12 Market Road, Pune',
  stateCode = '27',
  gstin,
} = {}) {
  await type('shop-name', name);
  await type('shop-address', address);
  await press('shop-state');
  await press(`state-${stateCode}`);
  if (gstin) {
    await press('shop-gst-registered');
    await type('shop-gstin', gstin);
  }
  await press('shop-save');
  await screen.findByTestId('tab-khata');
}

/** From a fresh install to an empty khata. Gives the shop's mobile number. */
export async function openNewShop(shop) {
  const number = newNumber();
  await launch();
  await signIn(number);
  await setUpShop(shop);
  return number;
}

/** Waits until the server has everything and the phone has heard back. */
export const untilSynced = () =>
  waitFor(() => {
    expect(useBookStore.getState()).toMatchObject({ unsentCount: 0, complete: true });
    expect(useSyncStore.getState().phase).toBe('idle');
  });

/** The API as a second phone of that number calls it. */
export const otherPhone = async (number) =>
  createAccountApi({ baseUrl: server.url, tokens: await server.signIn(number) });
