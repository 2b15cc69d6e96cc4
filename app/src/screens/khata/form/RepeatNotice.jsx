import { findRepeat } from '@kirana/core/customerForm';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { useBookStore } from '../../../stores/bookStore';

/** Points to a customer who already has the typed number or name. Saving stays allowed. */
export function RepeatNotice({ control, ownId, onPick }) {
  const { t } = useTranslation();
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const customers = useBookStore((state) => state.customers);
  const repeat = findRepeat(customers, { id: ownId, name, phone });
  if (!repeat) return null;
  const { customer, field } = repeat;
  return (
    <Notice
      testID="customer-repeat"
      tone="warning"
      message={t(`customer.repeat.${field}`, { name: customer.name })}
      action={
        onPick && {
          testID: 'open-existing',
          label: t('customer.openExisting'),
          onPress: () => onPick(customer.id),
        }
      }
    />
  );
}
