import { dayInIndia } from '@kirana/core/dates';
import { productsToAlert, withAlerts } from '@kirana/core/stock';
import { i18n } from '../i18n';
import { quantityText } from '../i18n/billText';
import { askNotificationPermission, notify } from '../services/notifications';
import { useSettingsStore } from './settingsStore';

const NOTE_NAME = 'lowStockAlerts';

async function sendAlerts(book, bill) {
  const { products, complete } = book.getState();
  // A half-downloaded count is not one to raise an alarm over.
  if (!complete || !useSettingsStore.getState().lowStockAlerts) return;

  const today = dayInIndia(Date.now());
  const lastAlerts = await book.readNote(NOTE_NAME);
  const low = productsToAlert(bill, products, lastAlerts, today);
  if (low.length === 0 || !(await askNotificationPermission())) return;

  await book.writeNote(NOTE_NAME, withAlerts(lastAlerts, low, today));
  const { t } = i18n;
  for (const { name, qty, unit } of low) {
    await notify({
      title: t('stock.alertTitle', { name }),
      body: t('stock.alertBody', { quantity: quantityText(qty, unit, t) }),
      channelName: t('stock.low'),
    });
  }
}

let lastRound = Promise.resolve();

/**
 * Notifies of what a sale left low. Rounds take turns, so two quick bills alert once. A failure is
 * only logged: the bill is saved, and the badge shows either way.
 */
export function alertAboutLowStock(book, bill) {
  lastRound = lastRound
    .then(() => sendAlerts(book, bill))
    .catch((error) => console.warn('A low-stock alert was not shown:', error.message));
}
