import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { Header } from '../../../components/navigation/Header';
import { SyncStatus } from '../../../components/sync/SyncStatus';
import { Notice } from '../../../components/ui/Notice';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useTask } from '../../../hooks/useTask';
import { useBookStore } from '../../../stores/bookStore';
import { showError } from '../../../stores/feedbackStore';
import { exportKhata } from '../../../stores/khataSharing';
import { space } from '../../../theme';
import { KhataTotal } from './KhataTotal';

export function KhataHeader({ onRefresh }) {
  const { t } = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  const shopName = useBookStore((state) => state.shop?.name);
  const complete = useBookStore((state) => state.complete);
  // With the search keyboard up, the total gives its room to the matches.
  const keyboardShown = useKeyboardShown();

  const exporting = useTask(() => exportKhata().catch(showError));

  const menu = [
    { testID: 'sync-now', icon: 'sync-outline', label: t('khata.syncNow'), onPress: onRefresh },
    {
      testID: 'export-khata',
      icon: 'download-outline',
      label: t('khata.export'),
      caption: complete ? null : t('errors.book_incomplete'),
      disabled: !complete,
      onPress: exporting.run,
    },
  ];

  return (
    <Header
      title={shopName ?? t('tabs.khata')}
      subtitle={<SyncStatus />}
      actions={[
        {
          testID: 'khata-menu',
          icon: 'ellipsis-vertical',
          label: t('common.more'),
          onPress: () => setMenuOpen(true),
        },
      ]}
    >
      {!keyboardShown && <KhataTotal />}
      {exporting.busy && (
        <Notice
          testID="exporting"
          icon="hourglass-outline"
          message={t('khata.exporting')}
          style={styles.notice}
        />
      )}
      {menuOpen && (
        <MenuSheet title={t('tabs.khata')} items={menu} onClose={() => setMenuOpen(false)} />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.md },
});
