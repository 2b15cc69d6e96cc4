import { formatRupees } from '@kirana/core/money';
import { subjectOf } from '@kirana/core/rejections';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Row } from '../../components/ui/Row';
import { useTask } from '../../hooks/useTask';
import { formatDay } from '../../i18n/format';
import { useBookStore } from '../../stores/bookStore';
import { confirm } from '../../stores/feedbackStore';
import { discardRejected, loadProductNames, retryRejected } from '../../stores/rejectedStore';
import { colors, space, tones } from '../../theme';
import { ShopProfileSheet } from './ShopProfileSheet';

/** The route and parameters of the screen on which that record is changed, if it has one. */
function ownScreenOf({ billId, date, customerId, productId }) {
  if (billId) return ['BillView', { id: billId, date }];
  if (customerId) return ['Customer', { customerId }];
  return productId ? ['ProductForm', { productId }] : null;
}

function useNameOf({ customerId, productId }) {
  useEffect(() => {
    if (productId) loadProductNames();
  }, [productId]);
  return useBookStore(({ customers, products }) => {
    const records = productId ? products : customers;
    return records?.find(({ id }) => id === (productId ?? customerId))?.name;
  });
}

export function RejectedCard({ rejection: { actionId, code, changes } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editingShop, setEditingShop] = useState(false);
  const subject = subjectOf(changes);
  const { kind, amountPaise, date } = subject;
  const ownScreen = ownScreenOf(subject);
  const name = useNameOf(subject) ?? subject.name;
  const details = [name, date && formatDay(date, t, { year: true })].filter(Boolean).join(' · ');

  const retrying = useTask(() => retryRejected(actionId));
  const discarding = useTask(async () => {
    const agreed = await confirm({
      title: t('rejected.discardAsk'),
      message: t('rejected.discardWarning'),
      confirmLabel: t('rejected.discard'),
      tone: 'danger',
    });
    if (agreed) await discardRejected(actionId);
  });

  return (
    <Card testID="rejected-row" style={styles.card}>
      <Row spread wrap>
        <AppText variant="h5">{t(`rejected.kinds.${kind}`)}</AppText>
        {amountPaise ? <AppText variant="h5">{formatRupees(amountPaise)}</AppText> : null}
      </Row>
      {details ? <AppText color={colors.label}>{details}</AppText> : null}
      <AppText variant="small" color={tones.danger.text}>
        {t([`rejected.reasons.${code}`, 'rejected.reasons.other'])}
      </AppText>
      <ErrorNotice error={retrying.error ?? discarding.error} />
      {(ownScreen || kind === 'shop') && (
        <Button
          testID="rejected-correct"
          look="soft"
          label={t('rejected.correct')}
          onPress={() => (ownScreen ? navigation.navigate(...ownScreen) : setEditingShop(true))}
        />
      )}
      <Row>
        <Button
          testID="rejected-discard"
          grow
          look="outline"
          tone="danger"
          label={t('rejected.discard')}
          onPress={discarding.run}
        />
        <Button
          testID="rejected-retry"
          grow
          look="outline"
          label={t('common.retry')}
          onPress={retrying.run}
        />
      </Row>
      {editingShop && (
        <ShopProfileSheet shop={changes.shop} onClose={() => setEditingShop(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
