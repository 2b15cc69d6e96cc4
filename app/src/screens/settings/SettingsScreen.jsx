import { formatAccountNumber } from '@kirana/core/accountForms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '../../components/forms/LanguagePicker';
import { Header } from '../../components/navigation/Header';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useSyncSummary } from '../../components/sync/useSyncSummary';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTask } from '../../hooks/useTask';
import { useBookStore } from '../../stores/bookStore';
import { useSessionStore } from '../../stores/sessionStore';
import { setLowStockAlerts, useSettingsStore } from '../../stores/settingsStore';
import { syncNow } from '../../stores/syncStore';
import { colors } from '../../theme';
import { AccountCard } from './AccountCard';
import { SettingsCard } from './SettingsCard';
import { ShopProfileSheet } from './ShopProfileSheet';

function ProfileRow() {
  const { t } = useTranslation();
  const shop = useBookStore((state) => state.shop);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        testID="shop-profile"
        icon="storefront-outline"
        label={t('shop.profile')}
        caption={shop?.name ?? t('shop.notDownloaded')}
        disabled={!shop}
        trailing={<Icon name="chevron-forward" color={colors.muted} />}
        onPress={() => setEditing(true)}
      />
      {editing && shop && <ShopProfileSheet shop={shop} onClose={() => setEditing(false)} />}
    </>
  );
}

function AlertsRow() {
  const { t } = useTranslation();
  const alerts = useSettingsStore((state) => state.lowStockAlerts);
  const switching = useTask(setLowStockAlerts);
  return (
    <>
      <SwitchRow
        testID="low-stock-alerts"
        icon="notifications-outline"
        label={t('settings.alerts')}
        value={alerts}
        onChange={switching.run}
      />
      <ErrorNotice error={switching.error} />
    </>
  );
}

function SyncRow() {
  const { t } = useTranslation();
  const { icon, full } = useSyncSummary();
  return (
    <ListRow testID="sync-now" icon={icon} label={t('sync.now')} caption={full} onPress={syncNow} />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const phone = useSessionStore((state) => state.phone);
  return (
    <Screen
      scroll
      header={<Header title={t('tabs.settings')} subtitle={formatAccountNumber(phone)} />}
    >
      <SyncBanner />
      <SettingsCard>
        <LanguagePicker />
      </SettingsCard>
      <SettingsCard>
        <ProfileRow />
        <AlertsRow />
        <SyncRow />
      </SettingsCard>
      <AccountCard />
    </Screen>
  );
}
