import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { DISMISS_ON_DRAG } from '../../components/ui/List';
import { PickerField } from '../../components/ui/PickerField';
import { space } from '../../theme';
import { BillTotals } from './BillTotals';
import { BuyerFields } from './BuyerFields';

/** The bill being made: who it is for, its lines and its totals. */
export function BillDetails({ control, shop, draft, priced, renderProduct, onPickCustomer }) {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormState({ control });
  const customerError = errors.customer?.message;

  // A wrong text field takes the focus and so comes into view by itself; this one cannot.
  const scroller = useRef(null);
  useEffect(() => {
    if (customerError) scroller.current.scrollTo({ y: 0 });
  }, [customerError, submitCount]);

  const { isGst, sums, lines, buyerMustBeNamed } = priced;
  return (
    <ScrollView
      keyboardDismissMode={DISMISS_ON_DRAG}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <Card style={styles.card}>
        <PickerField
          testID="bill-customer"
          label={t('bill.customer')}
          text={draft.customer?.name}
          placeholder={t('bill.chooseCustomer')}
          error={customerError}
          onPress={onPickCustomer}
        />
        {shop.gstRegistered && (
          <BuyerFields control={control} customer={draft.customer} mustBeNamed={buyerMustBeNamed} />
        )}
      </Card>
      {lines.map(({ product }) => renderProduct(product, product.id))}
      <Card>
        <BillTotals
          testID="draft"
          bill={{ ...sums, isGst, seller: shop, buyerStateCode: draft.buyerStateCode }}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, padding: space.lg },
  card: { gap: space.sm },
});
