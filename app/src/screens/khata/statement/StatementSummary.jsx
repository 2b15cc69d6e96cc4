import { formatRupeesExact } from '@kirana/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { balanceText, formatDay } from '../../../i18n/format';
import { colors, space, tones } from '../../../theme';
import { toneOfBalance } from '../tones';

export function StatementSummary({ statement }) {
  const { t } = useTranslation();
  const { from, to, openingPaise, gavePaise, gotPaise, closingPaise } = statement;
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color={colors.muted}>
        {[from, to].map((day) => formatDay(day, t, { year: true })).join(' – ')}
      </AppText>
      <FigureRow
        testID="statement-opening"
        label={t('statementPage.opening')}
        figure={balanceText(openingPaise, t, formatRupeesExact)}
      />
      <FigureRow
        testID="statement-gave"
        label={t('statementPage.totalGave')}
        figure={formatRupeesExact(gavePaise)}
      />
      <FigureRow
        testID="statement-got"
        label={t('statementPage.totalGot')}
        figure={formatRupeesExact(gotPaise)}
      />
      <FigureRow
        strong
        testID="statement-closing"
        label={t('statementPage.closing')}
        figure={balanceText(closingPaise, t, formatRupeesExact)}
        color={tones[toneOfBalance(closingPaise)].text}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.md },
});
