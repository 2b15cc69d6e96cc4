import { formatRupees } from '@kirana/core/money';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/navigation/Header';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ReadPending } from '../../components/ui/ReadPending';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useRead } from '../../hooks/useRead';
import { useTask } from '../../hooks/useTask';
import { cancelBill, readBill, shareBill } from '../../stores/billStore';
import { useBookStore } from '../../stores/bookStore';
import { confirm, showToast } from '../../stores/feedbackStore';
import { Invoice } from './Invoice';

export function BillViewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, date } = route.params;
  const revision = useBookStore((state) => state.billsRevision);
  const { data: bill, ...pending } = useRead(
    useCallback(() => readBill({ id, date }), [id, date]),
    revision,
  );

  const share = useTask(() => shareBill(bill));
  const cancel = useTask(async () => {
    const messageKey = bill.paymentMode === 'credit' ? 'cancelCreditMessage' : 'cancelMessage';
    const agreed = await confirm({
      title: t('invoice.cancelTitle'),
      message: t(`invoice.${messageKey}`, { amount: formatRupees(bill.totalPaise) }),
      confirmLabel: t('invoice.cancel'),
      cancelLabel: t('invoice.keep'),
      tone: 'danger',
    });
    if (!agreed) return;
    await cancelBill(bill);
    showToast({ message: t('invoice.wasCancelled') });
  });

  const footer = (
    <>
      <ErrorNotice error={cancel.error ?? share.error} />
      <Row style={styles.buttons}>
        <Button
          grow
          testID="bill-share"
          look="soft"
          label={t('common.sharePdf')}
          busy={share.busy}
          onPress={() => share.run()}
        />
        <Button grow testID="bill-done" label={t('common.done')} onPress={navigation.goBack} />
      </Row>
    </>
  );

  return (
    <Screen
      scroll
      header={<Header title={t('tabs.bill')} onBack={navigation.goBack} />}
      footer={bill && footer}
    >
      {bill === undefined && <ReadPending {...pending} />}
      {bill === null && (
        <EmptyState
          icon="cloud-download-outline"
          title={t('invoice.missingTitle')}
          hint={t('invoice.missingHint')}
        />
      )}
      {bill && <Invoice bill={bill} />}
      {bill?.status === 'active' && (
        <Button
          testID="bill-cancel"
          look="outline"
          tone="danger"
          label={t('invoice.cancel')}
          onPress={() => cancel.run()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
