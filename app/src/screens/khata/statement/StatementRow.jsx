import { formatRupeesExact } from '@kirana/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Row';
import { balanceText, formatDay } from '../../../i18n/format';
import { colors, space, tones } from '../../../theme';
import { TONE_OF_TYPE } from '../tones';
import { useBillLabel } from '../useBillLabel';

function BillLabel({ entry }) {
  return useBillLabel(entry);
}

export function StatementRow({ line }) {
  const { t } = useTranslation();
  const { type, amountPaise, date, note, billId } = line.current;
  return (
    <Row testID="statement-row" style={styles.row}>
      <View style={styles.words}>
        <AppText variant="label">{formatDay(date, t, { year: true })}</AppText>
        {note || billId ? (
          <AppText variant="small" color={colors.label}>
            {note || <BillLabel entry={line.current} />}
          </AppText>
        ) : null}
      </View>
      <View style={styles.figures}>
        <AppText variant="label" align="right" color={tones[TONE_OF_TYPE[type]].text}>
          {t(`entry.did.${type}`, { amount: formatRupeesExact(amountPaise) })}
        </AppText>
        <AppText variant="caption" align="right" color={colors.label}>
          {balanceText(line.balancePaise, t, formatRupeesExact)}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
  figures: { maxWidth: '60%' },
});
