import { dayInIndia } from '@kirana/core/dates';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { formatMoment, formatTime } from '../../i18n/format';
import { useBookStore } from '../../stores/bookStore';
import { useSyncStore } from '../../stores/syncStore';

const ICONS = {
  saved: 'cloud-done-outline',
  waiting: 'cloud-upload-outline',
  rejected: 'alert-circle-outline',
  incomplete: 'cloud-download-outline',
};

// Rejected changes are unsent too, but waiting will not send them.
const waitingIn = (book) => book.unsentCount - book.rejected.length;

function standingOf(book) {
  if (waitingIn(book) > 0) return 'waiting';
  if (book.rejected.length > 0) return 'rejected';
  return book.complete ? 'saved' : 'incomplete';
}

const inOneLine = (...parts) => parts.filter(Boolean).join(' · ');

/** How things stand with the server, in `brief` and in `full`. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const today = useToday();
  const standing = useBookStore(standingOf);
  const number = useBookStore((book) => waitingIn(book) || book.rejected.length);
  const offline = useSyncStore((sync) => sync.phase === 'offline');
  const lastSyncedAt = useSyncStore((sync) => sync.lastSyncedAt);

  const state = t(`sync.${standing}`, { number });
  const connection = offline && t('sync.offline');
  const moment = lastSyncedAt && formatMoment(lastSyncedAt, t, today);
  const time =
    lastSyncedAt && dayInIndia(lastSyncedAt) === today ? formatTime(lastSyncedAt, t) : moment;
  return {
    standing,
    icon: offline ? 'cloud-offline-outline' : ICONS[standing],
    brief: inOneLine(state, connection || (standing === 'saved' && time)),
    full: inOneLine(state, connection, moment && t('sync.lastSynced', { when: moment })),
  };
}
