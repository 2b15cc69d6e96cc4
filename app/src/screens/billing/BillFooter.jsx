import { formatRupees } from '@kirana/core/money';
import { PAYMENT_MODES } from '@kirana/core/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Row } from '../../components/ui/Row';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';

export function BillFooter({
  priced,
  paymentMode,
  inDetails,
  error,
  onPaymentMode,
  onSwitchView,
  onSave,
}) {
  const { t } = useTranslation();
  const keyboardShown = useKeyboardShown();
  return (
    <>
      <ErrorNotice error={error} />
      {!keyboardShown && (
        <ChipGroup
          testID="payment"
          label={t('bill.payment')}
          options={PAYMENT_MODES.map((value) => ({ value, label: t(`bill.mode.${value}`) }))}
          value={paymentMode}
          onChange={onPaymentMode}
        />
      )}
      <Row style={styles.buttons}>
        <Button
          grow
          testID={inDetails ? 'bill-add-more' : 'bill-details'}
          look="soft"
          label={inDetails ? t('bill.addMore') : t('bill.details', { lines: priced.lines.length })}
          onPress={onSwitchView}
        />
        <Button
          grow
          testID="bill-save"
          label={`${t('common.save')} ${formatRupees(priced.sums.totalPaise)}`}
          onPress={onSave}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
