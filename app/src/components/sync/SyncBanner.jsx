import { groupIndian } from '@kirana/core/decimal';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBookStore } from '../../stores/bookStore';
import { dismissRestored, syncNow, useSyncStore } from '../../stores/syncStore';
import { space } from '../../theme';
import { Notice } from '../ui/Notice';

function useTransferNotice() {
  const { t } = useTranslation();
  const complete = useBookStore((book) => book.complete);
  const { phase, errorCode, downloaded } = useSyncStore();

  if (phase === 'failed') {
    const problem = complete ? 'sync.failed' : 'sync.downloadFailed';
    return {
      testID: 'sync-failed',
      tone: 'warning',
      message: t(errorCode === 'storage_full' ? 'sync.noRoom' : problem),
      action: { testID: 'sync-retry', label: t('common.retry'), onPress: syncNow },
    };
  }
  if (complete) return null;
  return {
    testID: 'sync-downloading',
    icon: 'cloud-download-outline',
    message:
      phase === 'offline'
        ? t('sync.downloadPaused')
        : t('sync.downloading', { number: groupIndian(String(downloaded)) }),
  };
}

/** What the owner must know of sync, if anything. Being offline is not such a thing. */
export function SyncBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restored = useBookStore((book) => book.restored);
  const rejectedCount = useBookStore((book) => book.rejected.length);
  const wrongClock = useSyncStore((sync) => sync.wrongClock);

  const notices = [
    wrongClock && { testID: 'wrong-clock', tone: 'warning', message: t('sync.wrongClock') },
    restored && {
      testID: 'sync-restored',
      message: t('sync.restored'),
      action: { testID: 'sync-dismiss', label: t('sync.dismiss'), onPress: dismissRestored },
    },
    useTransferNotice(),
    rejectedCount > 0 && {
      testID: 'sync-rejections',
      tone: 'danger',
      message: t('sync.rejectedBanner', { number: rejectedCount }),
      action: {
        testID: 'sync-review',
        label: t('sync.review'),
        onPress: () => navigation.navigate('Rejected'),
      },
    },
  ].filter(Boolean);

  if (notices.length === 0) return null;
  return (
    <View style={[styles.stack, style]}>
      {notices.map((notice) => (
        <Notice key={notice.testID} {...notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
