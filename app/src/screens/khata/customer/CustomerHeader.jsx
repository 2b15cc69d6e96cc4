import { formatMobile } from '@kirana/core/mobile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { Header } from '../../../components/navigation/Header';
import { useBookStore } from '../../../stores/bookStore';
import { showError } from '../../../stores/feedbackStore';
import { deleteCustomer } from '../../../stores/khataCustomers';
import { callCustomer } from '../../../stores/khataSharing';
import { CustomerFormSheet } from '../CustomerFormSheet';

export function CustomerHeader({ customer, withDeleted, onToggleDeleted, onBack }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(null);
  const complete = useBookStore((state) => state.complete);

  const call = {
    testID: 'call-customer',
    icon: 'call-outline',
    label: t('customer.call'),
    onPress: () => callCustomer(customer).catch(showError),
  };
  const more = {
    testID: 'customer-menu',
    icon: 'ellipsis-vertical',
    label: t('common.more'),
    onPress: () => setOpen('menu'),
  };

  const menu = [
    {
      testID: 'edit-customer',
      icon: 'create-outline',
      label: t('customer.edit'),
      onPress: () => setOpen('form'),
    },
    {
      testID: 'toggle-deleted',
      icon: withDeleted ? 'eye-off-outline' : 'eye-outline',
      label: t(withDeleted ? 'entry.hideDeleted' : 'entry.showDeleted'),
      onPress: onToggleDeleted,
    },
    {
      testID: 'delete-customer',
      icon: 'trash-outline',
      tone: 'danger',
      label: t('customer.delete'),
      caption: complete ? null : t('errors.book_incomplete'),
      disabled: !complete,
      onPress: () => deleteCustomer(customer).then(onBack, showError),
    },
  ];

  return (
    <Header
      title={customer.name}
      subtitle={customer.phone && formatMobile(customer.phone)}
      actions={customer.phone ? [call, more] : [more]}
      onBack={onBack}
    >
      {open === 'menu' && (
        <MenuSheet title={customer.name} items={menu} onClose={() => setOpen(null)} />
      )}
      {open === 'form' && <CustomerFormSheet customer={customer} onClose={() => setOpen(null)} />}
    </Header>
  );
}
