import { balanceAfter } from '@kirana/core/entryDraft';
import { groupedNumber, paiseOfSum } from '@kirana/core/keypad';
import { formatRupees } from '@kirana/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { FieldError } from '../../../components/ui/FieldError';
import { Row } from '../../../components/ui/Row';
import { colors, space, tones } from '../../../theme';
import { Balance } from '../Balance';
import { TONE_OF_TYPE } from '../tones';

// About what a narrow phone holds on one line; a longer sum shows its end.
const SHOWN_CHARACTERS = 26;

const tailOf = (text) =>
  text.length > SHOWN_CHARACTERS ? `…${text.slice(1 - SHOWN_CHARACTERS)}` : text;

/** The sum as typed (or else `caption`), its result, and the balance it will leave. */
export function AmountDisplay({ caption, draft, balanceBefore, error, children }) {
  const { t } = useTranslation();
  const { sum, type } = draft;
  const isPlainNumber = /^[\d.,]*$/.test(sum);
  const figure = isPlainNumber ? `₹${groupedNumber(sum)}` : formatRupees(paiseOfSum(sum));
  // A sum's result may share its line with the offer of a whole rupee.
  const longestLarge = isPlainNumber ? 13 : 7;
  const working = isPlainNumber ? draft.working : sum;
  const heading = working ? tailOf(working) : caption;

  return (
    <View>
      {heading ? (
        <AppText testID="entry-sum" variant="small" color={colors.label} numberOfLines={1}>
          {heading}
        </AppText>
      ) : null}
      <Row style={styles.figureRow}>
        <AppText
          testID="entry-amount"
          accessibilityLiveRegion="polite"
          variant={figure.length > longestLarge ? 'h3' : 'figure'}
          color={sum ? tones[TONE_OF_TYPE[type]].text : colors.muted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.figure}
        >
          {figure}
        </AppText>
        {children}
      </Row>
      {error ? (
        <FieldError error={error} />
      ) : (
        <Row wrap gap={space.xs}>
          <AppText variant="small" color={colors.muted}>
            {t('entry.afterThis')}
          </AppText>
          <Balance
            testID="balance-after"
            variant="label"
            paise={balanceAfter(draft, balanceBefore)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figureRow: { minHeight: 52 },
  figure: { flex: 1 },
});
