import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { errorText } from '../i18n/format';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 10_000;
// About the gap between the two taps of a double tap.
const TAP_SHIELD_MS = 350;
const IOS_DISMISSAL_MS = 150;

/** `sheets` lists the open sheets, topmost last; `shieldedSpot` is where taps are swallowed. */
export const useFeedbackStore = create(() => ({
  toast: null,
  question: null,
  sheets: [],
  shieldedSpot: null,
}));

const { getState, setState } = useFeedbackStore;
let toastTimer;
let shieldTimer;
let lastTap = null;

export function hideToast() {
  clearTimeout(toastTimer);
  setState({ toast: null });
}

/** `action` is `{ label, onPress, testID }`. */
export function showToast({ message, tone = 'success', action }) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, action ? TOAST_WITH_ACTION_MS : TOAST_MS);
  setState({ toast: { message, tone, action } });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export const showError = (error) =>
  showToast({ message: errorText(error, i18n.t), tone: 'danger' });

/** `word` is 'undo' or 'redo'. */
export function showUndoToast(message, undo, word = 'undo') {
  const onPress = () => undo().catch(showError);
  showToast({ message, action: { testID: word, label: i18n.t(`common.${word}`), onPress } });
}

/**
 * Resolves once a modal that was just closed has left. Until then iOS can neither present another
 * nor close the one beneath, and trying leaves an empty modal that swallows every touch.
 */
export const modalGone = () =>
  Platform.OS === 'ios'
    ? new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS))
    : Promise.resolve();

/** Asks `{ title, message, confirmLabel, cancelLabel, tone, icon }`; resolves to the answer. */
export function confirm(question) {
  getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      setState({ question: null });
      if (agreed) modalGone().then(() => resolve(true));
      else resolve(false);
    };
    setState({ question: { ...question, answer } });
  });
}

/** Asks whether to leave a form that holds unsaved typing. */
export const confirmDiscard = (t) =>
  confirm({
    title: t('common.discardTitle'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepWriting'),
    tone: 'warning',
  });

export function noteTap(spot) {
  lastTap = spot;
}

/** Keeps the second half of a double tap from pressing whatever has taken the button's place. */
export function shieldTaps() {
  clearTimeout(shieldTimer);
  shieldTimer = setTimeout(() => setState({ shieldedSpot: null }), TAP_SHIELD_MS);
  setState({ shieldedSpot: lastTap });
}

/** Whether a question or a later sheet stands over this one. */
export const isCovered = ({ sheets, question }, id) =>
  Boolean(question) || sheets.slice(0, -1).includes(id);

/** Notes an open sheet, and gives the call that notes its closing. */
export function registerSheet(id) {
  shieldTaps();
  setState({ sheets: [...getState().sheets, id] });
  return () => {
    shieldTaps();
    setState({ sheets: getState().sheets.filter((other) => other !== id) });
  };
}
