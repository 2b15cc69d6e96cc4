import { formatRupees } from '@kirana/core/money';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { TextField } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import { priceText, quantityText } from '../../i18n/billText';
import { colors, radius, space, tones } from '../../theme';

function QuantityStepper({ line, submitted, onStep, onType }) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const { product } = line;
  const words = { name: product.name, unit: t(`unit.${product.unit}`) };
  const stepButton = (way, icon, step) => (
    <IconButton
      testID={`line-${way}`}
      icon={icon}
      color={colors.primaryDark}
      label={t(`bill.${way}`, words)}
      style={styles.step}
      onPress={() => onStep(product, step)}
    />
  );

  return (
    // "0" on the way to "0.5" is not yet a mistake.
    <Field error={typing && !submitted ? undefined : line.error} style={styles.stepper}>
      <Row>
        {stepButton('less', line.qty > 1 ? 'remove' : 'trash-outline', -1)}
        <TextField
          testID="line-qty"
          spokenLabel={t('bill.quantityOf', words)}
          value={line.typedQty}
          inputMode="decimal"
          selectTextOnFocus
          trailing={<AppText color={colors.muted}>{words.unit}</AppText>}
          style={styles.fill}
          onChangeText={(typed) => onType(product, typed)}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
        />
        {stepButton('more', 'add', 1)}
      </Row>
      {line.exceedsStock && (
        <AppText role="status" variant="small" color={tones.warning.text}>
          {t('bill.exceedsStock', { quantity: quantityText(product.qty, product.unit, t) })}
        </AppText>
      )}
    </Field>
  );
}

/** A product at the counter. A tap adds one, and once it has a `line` it shows that in place. */
export const BillLineCard = memo(function BillLineCard({ product, line, isGst, ...stepper }) {
  const { t } = useTranslation();
  const left = t('stock.left', { quantity: quantityText(product.qty, product.unit, t) });
  return (
    <Card testID={line && 'bill-line'} style={[styles.card, line && styles.onBill]}>
      <Touchable
        testID="bill-product"
        style={styles.product}
        onPress={() => stepper.onStep(product, 1)}
      >
        <View style={styles.fill}>
          <AppText strong>{product.name}</AppText>
          <Row wrap gap={space.md}>
            <AppText variant="caption" color={colors.label}>
              {priceText(product, t)}
            </AppText>
            <AppText variant="caption" color={colors.muted}>
              {left}
            </AppText>
          </Row>
        </View>
        {line?.sums ? (
          <View style={styles.sums}>
            <AppText testID="line-total" strong align="right">
              {formatRupees(line.sums.totalPaise)}
            </AppText>
            {isGst && (
              <AppText variant="caption" color={colors.muted} align="right">
                {t('bill.lineTax', {
                  rate: product.gstRatePct,
                  tax: formatRupees(line.sums.taxPaise),
                })}
              </AppText>
            )}
          </View>
        ) : (
          <Icon name="add-circle" size={28} color={colors.primary} />
        )}
      </Touchable>
      {/* The key stops a recycled row from passing a focused field on to another product. */}
      {line && <QuantityStepper key={product.id} line={line} {...stepper} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 1, borderColor: colors.card },
  onBill: { borderColor: colors.primary },
  product: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  fill: { flex: 1 },
  sums: { maxWidth: '50%', alignSelf: 'flex-start' },
  stepper: { paddingHorizontal: space.md, paddingBottom: space.md },
  step: { borderRadius: radius.control, backgroundColor: colors.primaryTint },
});
