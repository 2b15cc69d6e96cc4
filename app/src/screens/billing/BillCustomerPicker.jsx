import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CustomerPicker } from '../../components/modals/CustomerPicker';
import { ListRow } from '../../components/ui/ListRow';
import { useBookStore } from '../../stores/bookStore';
import { modalGone } from '../../stores/feedbackStore';
import { CustomerFormSheet } from '../khata/CustomerFormSheet';

/** Picks a bill's customer, adds a new one, or takes the `chosen` one off. */
export function BillCustomerPicker({ chosen, onPick, onClose }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);

  async function choose(customer) {
    onPick(customer && { id: customer.id, name: customer.name });
    if (adding) await modalGone();
    onClose();
  }
  const chooseById = (id) =>
    choose(useBookStore.getState().customers.find((customer) => customer.id === id));

  const header = (query) => (
    <View>
      <ListRow
        testID="bill-new-customer"
        icon="person-add-outline"
        tone="primary"
        label={t('bill.newCustomer')}
        onPress={() => setAdding(true)}
      />
      {chosen && (
        <ListRow
          testID="bill-no-customer"
          icon="person-remove-outline"
          tone="primary"
          label={t('bill.noCustomer')}
          onPress={() => choose(null)}
        />
      )}
      {adding && (
        <CustomerFormSheet
          initial={{ name: query }}
          onPickExisting={chooseById}
          onSaved={chooseById}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );

  return (
    <CustomerPicker title={t('bill.customer')} header={header} onPick={choose} onClose={onClose} />
  );
}
