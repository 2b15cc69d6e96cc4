import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useBookStore } from '../../../stores/bookStore';
import { chooseKhataView, useKhataStore } from '../../../stores/khataStore';

/** Why the list is empty, and what to do next. */
export function NoCustomers({ query, onAddTyped }) {
  const { t } = useTranslation();
  const complete = useBookStore((state) => state.complete);
  const filtered = useKhataStore((state) => state.view.filter !== 'all');

  if (query) {
    const action = {
      testID: 'add-typed',
      icon: 'person-add-outline',
      look: 'soft',
      label: t('khata.addTyped', { query }),
      onPress: onAddTyped,
    };
    return (
      <EmptyState
        title={t('khata.noMatch')}
        hint={!complete && t('khata.incompleteHint')}
        action={action}
      />
    );
  }
  if (!complete) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('khata.downloading')}
        hint={t('khata.incompleteHint')}
      />
    );
  }
  if (filtered) {
    const action = {
      look: 'soft',
      label: t('khata.showEveryone'),
      onPress: () => chooseKhataView({ filter: 'all' }),
    };
    return <EmptyState icon="options-outline" title={t('khata.noneInFilter')} action={action} />;
  }
  return <EmptyState icon="people-outline" title={t('khata.empty')} hint={t('khata.emptyHint')} />;
}
