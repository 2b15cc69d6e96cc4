import { newId } from '@kirana/core/ids';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keepsGstin } from '../../components/forms/keepsGstin';
import { Header } from '../../components/navigation/Header';
import { ReadPending } from '../../components/ui/ReadPending';
import { Screen } from '../../components/ui/Screen';
import { useTask } from '../../hooks/useTask';
import { placeOfBill, saveBill } from '../../stores/billStore';
import { useBookStore } from '../../stores/bookStore';
import { confirm } from '../../stores/feedbackStore';
import { IncompleteNotice } from '../stock/IncompleteNotice';
import { ProductBrowser } from '../stock/ProductBrowser';
import { useCatalogue } from '../stock/useCatalogue';
import { BillCustomerPicker } from './BillCustomerPicker';
import { BillDetails } from './BillDetails';
import { BillFooter } from './BillFooter';
import { BillLineCard } from './BillLineCard';
import { useBillDraft } from './useBillDraft';

function BillHeader({ navigation, onClear }) {
  const { t } = useTranslation();
  const clear = {
    testID: 'bill-clear',
    icon: 'trash-outline',
    label: t('bill.clear'),
    onPress: onClear,
  };
  const history = {
    testID: 'bill-history',
    icon: 'time-outline',
    label: t('billHistory.title'),
    onPress: () => navigation.navigate('BillHistory'),
  };
  return <Header title={t('bill.title')} actions={onClear ? [clear, history] : [history]} />;
}

function BillForm({ navigation, id, shop, catalogue, onFinished }) {
  const { t } = useTranslation();
  const { form, draft, priced, stepper } = useBillDraft(id, shop, catalogue.productsById);
  const [inDetails, setInDetails] = useState(false);
  const [pickingCustomer, setPickingCustomer] = useState(false);
  const started = priced.lines.length > 0;
  if (inDetails && !started) setInDetails(false);

  async function saveValid(bill) {
    if (!(await keepsGstin(bill.buyerGstin, t))) return;
    const saved = await saveBill(bill);
    navigation.navigate('BillView', placeOfBill(saved));
    onFinished();
  }
  const save = useTask(form.handleSubmit(saveValid, () => setInDetails(true)));

  async function clear() {
    const agreed = await confirm({
      title: t('bill.clearTitle'),
      message: t('bill.clearMessage'),
      confirmLabel: t('bill.clear'),
      tone: 'danger',
    });
    if (agreed) onFinished();
  }

  function choosePaymentMode(mode) {
    form.setValue('paymentMode', mode);
    if (mode !== 'credit' || draft.customer) return;
    setInDetails(true);
    setPickingCustomer(true);
  }

  const renderProduct = (product, key) => (
    <BillLineCard
      key={key}
      product={product}
      line={priced.lines.find((line) => line.product.id === product.id)}
      isGst={priced.isGst}
      {...stepper}
    />
  );

  return (
    <Screen
      header={<BillHeader navigation={navigation} onClear={started ? clear : null} />}
      footer={
        started && (
          <BillFooter
            priced={priced}
            paymentMode={draft.paymentMode}
            inDetails={inDetails}
            error={save.error ?? form.formState.errors.lines?.message}
            onPaymentMode={choosePaymentMode}
            onSwitchView={() => setInDetails(!inDetails)}
            onSave={() => save.run()}
          />
        )
      }
    >
      {inDetails ? (
        <BillDetails
          control={form.control}
          shop={shop}
          draft={draft}
          priced={priced}
          renderProduct={renderProduct}
          onPickCustomer={() => setPickingCustomer(true)}
        />
      ) : (
        <ProductBrowser testID="bill" catalogue={catalogue} renderProduct={renderProduct} />
      )}
      {pickingCustomer && (
        <BillCustomerPicker
          chosen={draft.customer}
          onPick={(customer) => form.setValue('customer', customer)}
          onClose={() => setPickingCustomer(false)}
        />
      )}
    </Screen>
  );
}

/** The tab stays mounted, and so keeps a half-made bill. Each bill has a fresh form and id. */
export function BillScreen({ navigation }) {
  const shop = useBookStore((state) => state.shop);
  const { catalogue, pending } = useCatalogue();
  const [id, setId] = useState(newId);
  if (!shop || !catalogue) {
    return (
      <Screen scroll header={<BillHeader navigation={navigation} />}>
        <IncompleteNotice />
        <ReadPending {...pending} />
      </Screen>
    );
  }
  return (
    <BillForm
      key={id}
      navigation={navigation}
      id={id}
      shop={shop}
      catalogue={catalogue}
      onFinished={() => setId(newId())}
    />
  );
}
