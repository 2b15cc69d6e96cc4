import { passesFilter } from '@kirana/core/khataList';
import { i18n } from '../i18n';
import { currentBook, useBookStore } from './bookStore';
import { showUndoToast } from './feedbackStore';
import {
  chooseKhataView,
  customerById,
  putInSpotlight,
  rearrangeKhata,
  useKhataStore,
} from './khataStore';

const { t } = i18n;

function reveal(customerId) {
  const customer = customerById(customerId)(useBookStore.getState());
  if (!passesFilter(customer, useKhataStore.getState().view.filter))
    chooseKhataView({ filter: 'all' });
  rearrangeKhata();
  putInSpotlight({ customerId, reveal: true });
}

/** `form` is what core's customer form gives; `ids` are those of the customer and the opening entry. */
export async function addCustomer(ids, form, today) {
  const opening = {
    id: ids.opening,
    type: form.openingType,
    amountPaise: form.openingPaise,
    date: form.openingSince ?? today,
    note: t('customer.openingNote'),
  };
  await currentBook().saveCustomer({
    id: ids.customer,
    name: form.name,
    phone: form.phone,
    opening: form.openingPaise ? opening : undefined,
  });
  reveal(ids.customer);
}

export const editCustomer = ({ id, name, phone }) =>
  currentBook().saveCustomer({ id, name, phone });

export async function deleteCustomer({ id, name }) {
  await currentBook().setCustomerDeleted(id, true);
  showUndoToast(t('customer.deleted', { name }), async () => {
    await currentBook().setCustomerDeleted(id, false);
    reveal(id);
  });
}
