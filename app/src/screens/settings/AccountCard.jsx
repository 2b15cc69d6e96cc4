import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListRow } from '../../components/ui/ListRow';
import { useTask } from '../../hooks/useTask';
import { useBookStore } from '../../stores/bookStore';
import { confirm, showToast } from '../../stores/feedbackStore';
import { signOut, signOutOtherPhones } from '../../stores/sessionStore';
import { colors } from '../../theme';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SettingsCard } from './SettingsCard';

export function AccountCard() {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const unsentCount = useBookStore((state) => state.unsentCount);

  async function askToSignOut() {
    const agreed = await confirm({
      title: t('settings.signOutAsk'),
      message: unsentCount
        ? t('settings.signOutUnsent', { number: unsentCount })
        : t('settings.signOutSafe'),
      confirmLabel: t('settings.signOut'),
      tone: unsentCount ? 'warning' : 'primary',
    });
    if (agreed) await signOut();
  }

  const others = useTask(async () => {
    await signOutOtherPhones();
    showToast({ message: t('settings.othersSignedOut') });
  });

  async function askToSignOutOthers() {
    const agreed = await confirm({
      title: t('settings.signOutOthers'),
      message: t('settings.signOutOthersAsk'),
      confirmLabel: t('settings.signOutOthers'),
    });
    if (agreed) await others.run();
  }

  return (
    <SettingsCard>
      <ListRow
        testID="sign-out"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={askToSignOut}
      />
      <ListRow
        testID="sign-out-others"
        icon="phone-portrait-outline"
        label={t('settings.signOutOthers')}
        caption={t('settings.signOutOthersHint')}
        trailing={others.busy && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={askToSignOutOthers}
      />
      <ErrorNotice error={others.error} />
      <ListRow
        testID="delete-account"
        icon="trash-outline"
        tone="danger"
        label={t('settings.delete')}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </SettingsCard>
  );
}
