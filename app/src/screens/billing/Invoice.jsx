import { formatRupeesExact } from '@kirana/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import {
  billKindText,
  billNumberText,
  particularsOf,
  partiesOf,
  quantityText,
  totalInWords,
} from '../../i18n/billText';
import { colors, space } from '../../theme';
import { BillBadges } from './BillBadges';
import { BillTotals } from './BillTotals';

const Caption = (props) => <AppText variant="caption" color={colors.muted} {...props} />;

function Heading({ bill }) {
  const { t } = useTranslation();
  const number = billNumberText(bill, t);
  return (
    <View style={styles.ruled}>
      <Row spread wrap>
        <AppText variant={number ? 'label' : 'h5'} color={colors.primaryDark} style={styles.shrink}>
          {billKindText(bill, t)}
        </AppText>
        <BillBadges bill={bill} />
      </Row>
      {number && (
        <AppText testID="bill-number" variant="h3">
          {number}
        </AppText>
      )}
      {number && !bill.number && <Caption>{t('invoice.pendingHint')}</Caption>}
    </View>
  );
}

function Line({ line, isGst }) {
  const { t } = useTranslation();
  const taxFacts = [
    line.hsnSnapshot && `HSN ${line.hsnSnapshot}`,
    t('bill.lineTax', { rate: line.gstRatePct, tax: formatRupeesExact(line.taxPaise) }),
  ];
  return (
    <View testID="invoice-line" style={styles.ruled}>
      <Row style={styles.top}>
        <AppText strong style={styles.fill}>
          {line.nameSnapshot}
        </AppText>
        <AppText strong>{formatRupeesExact(line.totalPaise)}</AppText>
      </Row>
      <Row spread wrap>
        <Caption>
          {quantityText(line.qty, line.unitSnapshot, t)} × {formatRupeesExact(line.ratePaise)}
        </Caption>
        {isGst && <Caption>{taxFacts.filter(Boolean).join(' · ')}</Caption>}
      </Row>
    </View>
  );
}

/** A saved bill: what was sold and for how much first, then its particulars and parties. */
export function Invoice({ bill }) {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <Heading bill={bill} />
        {bill.lines.map((line) => (
          <Line key={line.id} line={line} isGst={bill.isGst} />
        ))}
        <View>
          <BillTotals testID="invoice" bill={bill} />
        </View>
        <Caption>{totalInWords(bill)}</Caption>
      </Card>
      <Card style={styles.card}>
        {partiesOf(bill, t).map(({ role, name, details }) => (
          <View key={role} style={styles.ruled}>
            <Caption>{role}</Caption>
            <AppText strong>{name}</AppText>
            {details.length > 0 && (
              <AppText variant="small" color={colors.label}>
                {details.join('\n')}
              </AppText>
            )}
          </View>
        ))}
        {particularsOf(bill, t).map(({ label, text }) => (
          <Row key={label} spread wrap>
            <Caption>{label}</Caption>
            <AppText variant="small" style={styles.shrink}>
              {text}
            </AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  ruled: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
