import { toStamp } from '@kirana/core/dates';
import { RECORD_KINDS } from '@kirana/core/records';
import { create } from 'zustand';
import { apiAddress } from '../config/apiAddress';
import { ApiError, createAccountApi, createSignInApi } from '../lib/endpoints';
import { clearDocuments } from '../services/documents/folder';
import { files } from '../services/files';
import { keyValue } from '../services/keyValue';
import { eraseBook, openBook } from '../services/storage/book';
import { savedSession } from '../services/tokens';
import { becomeOnlyWriter } from '../services/writerLock';
import { attachBook, detachBook } from './bookStore';
import { hideToast, useFeedbackStore } from './feedbackStore';
import { loadSettings, useSettingsStore } from './settingsStore';
import { noteServerTime, startSync, stopSync } from './syncStore';

/**
 * `stage` is 'starting', 'otherTab', 'failed', 'signedOut', 'shopSetup' or 'open'.
 * `reason` says why the app failed to start, or why a session ended.
 */
export const useSessionStore = create(() => ({ stage: 'starting', reason: null, phone: null }));

const show = (stage, details) => useSessionStore.setState({ stage, reason: null, ...details });

// The signed-in account: `{ session, api, book }`. `session` is what `savedSession` holds.
let account = null;

// Changes of account run one at a time, so a late refresh or 401 cannot cross a sign-out.
let lastTurn = Promise.resolve();
function inTurn(step) {
  const turn = lastTurn.then(step);
  lastTurn = turn.catch(() => {});
  return turn;
}

/** Runs `step` in turn, unless `owner` is no longer the one signed in by then. */
const whileSignedIn = (owner, step) => inTurn(() => (account === owner ? step() : undefined));

/** For steps that leave no screen to return to when the phone's storage fails. */
async function orShowFailure(step) {
  try {
    await step();
  } catch (error) {
    await closeAccount();
    show('failed', { reason: error?.code === 'format_too_new' ? error.code : 'start_failed' });
  }
}

async function remember(owner, changes) {
  owner.session = { ...owner.session, ...changes };
  await savedSession.write(owner.session);
}

async function openAccount(session) {
  const owner = { session };
  account = owner;
  owner.api = createAccountApi({
    baseUrl: apiAddress().value,
    tokens: session,
    onServerTime: noteServerTime,
    // Not awaited: the step whose turn it is may be waiting for this very request to end.
    onToken: (token) => void whileSignedIn(owner, () => remember(owner, { token })).catch(() => {}),
  });
  owner.book = await openBook({ keyValue, files, accountId: session.accountId });
  if (session.isNewShop) show('shopSetup', { phone: session.phone });
  else openKhata(owner);
}

function openKhata(owner) {
  attachBook(owner.book);
  startSync({
    book: owner.book,
    api: owner.api,
    onSignedOut: () => void endSession(owner, 'expired'),
    onAccountDeleted: () => void eraseAccount(owner),
  });
  show('open', { phone: owner.session.phone });
}

async function closeAccount() {
  const closing = account;
  account = null;
  // A toast or a question may name this account's customers.
  hideToast();
  useFeedbackStore.getState().question?.answer(false);
  await stopSync();
  detachBook();
  await closing?.book?.close();
}

/** Leaves the book and its queue on the phone, for the same number to carry on with. */
const endSession = (owner, reason) =>
  whileSignedIn(owner, () =>
    orShowFailure(async () => {
      await savedSession.clear();
      show('signedOut', { reason, phone: reason === 'expired' ? owner.session.phone : null });
      await closeAccount();
    }),
  );

// The saved session says `erasing` until all is gone, so the next start finishes after a crash.
async function finishErasing(accountId) {
  await eraseBook({ keyValue, files, accountId });
  await clearDocuments();
  await savedSession.clear();
  show('signedOut', { reason: 'deleted', phone: null });
}

const eraseAccount = (owner) =>
  whileSignedIn(owner, () =>
    orShowFailure(async () => {
      const { accountId } = owner.session;
      await savedSession.write({ accountId, erasing: true });
      show('starting');
      await closeAccount();
      await finishErasing(accountId);
    }),
  );

/** Calls the server for the owner. A 401 or 410 has the effect that it has in a sync. */
async function callServer(request) {
  const owner = account;
  try {
    return await request(owner.api);
  } catch (error) {
    if (error.code === 'signed_out') await endSession(owner, 'expired');
    if (error.code === 'account_deleted') await eraseAccount(owner);
    throw error;
  }
}

/** Brings the app to its first screen without the network. Also the Retry after a failure. */
export const startApp = () =>
  inTurn(() =>
    orShowFailure(async () => {
      await loadSettings();
      const { error } = apiAddress();
      if (error) return show('failed', { reason: error });
      await becomeOnlyWriter(() => show('otherTab'));
      // An unreadable keychain costs a sign-in; refusing to start would cost the khata.
      const session = await savedSession.read().catch(() => null);
      if (!session) return show('signedOut');
      return session.erasing ? finishErasing(session.accountId) : openAccount(session);
    }),
  );

export const stopApp = () =>
  inTurn(() => {
    show('starting', { phone: null });
    return closeAccount();
  });

const signInApi = () => createSignInApi({ baseUrl: apiAddress().value });

/** Gives `{ phone, resendAt }`: where the code went, and when another may be asked for. */
export async function requestCode(phone) {
  const { retryAfterSec } = await signInApi().requestCode(phone);
  if (!(retryAfterSec >= 0)) throw new ApiError({ code: 'server' });
  return { phone, resendAt: Date.now() + retryAfterSec * 1000 };
}

export async function signIn(phone, code) {
  const { accountId, token, refreshToken, isNewShop } = await signInApi().verifyCode(phone, code);
  // A Wi-Fi sign-in page also answers 200.
  if (!accountId) throw new ApiError({ code: 'server' });
  const session = { accountId, phone, token, refreshToken, isNewShop };
  await inTurn(() =>
    orShowFailure(async () => {
      await closeAccount();
      await savedSession.write(session);
      await openAccount(session);
    }),
  );
}

export async function setUpShop(profile) {
  const owner = account;
  const { language } = useSettingsStore.getState();
  const firstPage = await callServer(async (api) => {
    await api.createShop({ ...profile, language, updatedAt: toStamp(Date.now()) });
    return api.pull();
  });
  // Another phone may have set the shop up meanwhile. Then its khata is still to be downloaded.
  const isEmpty = RECORD_KINDS.every((kind) => firstPage[kind].length === 0);
  await whileSignedIn(owner, async () => {
    if (useSessionStore.getState().stage !== 'shopSetup') return;
    if (isEmpty) await owner.book.startNewShop(firstPage.shop);
    await remember(owner, { isNewShop: false });
    openKhata(owner);
  });
}

/** Works offline: the phone forgets its tokens whether or not the server hears of it. */
export async function signOut() {
  const owner = account;
  if (!owner) return;
  await endSession(owner, null);
  owner.api.signOut().catch(() => {});
}

export const signOutOtherPhones = () => callServer((api) => api.signOut({ others: true }));

export async function deleteAccount() {
  const owner = account;
  try {
    await callServer((api) => api.deleteAccount());
  } catch (error) {
    // An earlier try went through, and only its answer was lost.
    if (error.code !== 'account_deleted') throw error;
  }
  await eraseAccount(owner);
}
