import { dayInIndia } from '@kirana/core/dates';
import { formatRupees } from '@kirana/core/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Row';
import { Touchable } from '../../../components/ui/Touchable';
import { formatMoment, formatRecentDay, formatTime } from '../../../i18n/format';
import { useKhataStore } from '../../../stores/khataStore';
import { colors, space, tones } from '../../../theme';
import { Balance } from '../Balance';
import { TONE_OF_TYPE } from '../tones';
import { EntryMarks } from './EntryMarks';

// Each read wraps the lines anew, so without this a save would redraw every row.
const showsTheSame = (a, b) =>
  a.line.current === b.line.current &&
  a.line.earlier === b.line.earlier &&
  a.line.balancePaise === b.line.balancePaise &&
  a.today === b.today &&
  a.onPress === b.onPress;

/** One line of a customer's khata: date over note, and amount over the balance it left. */
export const EntryRow = memo(function Line({ line, today, onPress }) {
  const { t } = useTranslation();
  const { type, amountPaise, date, note, createdAt, deleted } = line.current;
  const inSpotlight = useKhataStore((state) => state.spotlight?.lineId === line.id);
  const written =
    dayInIndia(createdAt) === date
      ? formatTime(createdAt, t)
      : t('entry.writtenAt', { when: formatMoment(createdAt, t, today) });
  const marks = <EntryMarks line={line} today={today} />;

  return (
    <Touchable
      testID="entry-row"
      style={[styles.row, inSpotlight && styles.lit]}
      onPress={() => onPress(line)}
    >
      <Row style={styles.columns}>
        <View style={styles.words}>
          <Row wrap gap={6}>
            <AppText variant="label">{formatRecentDay(date, t, today)}</AppText>
            <AppText variant="caption" color={colors.muted} style={styles.written}>
              {written}
            </AppText>
          </Row>
          {note ? (
            <AppText variant="small" color={colors.label}>
              {note}
            </AppText>
          ) : (
            marks
          )}
        </View>
        <View style={styles.figures}>
          <AppText
            strong
            align="right"
            color={deleted ? colors.muted : tones[TONE_OF_TYPE[type]].text}
            style={deleted && styles.struck}
          >
            {t(`entry.did.${type}`, { amount: formatRupees(amountPaise) })}
          </AppText>
          {!deleted && (
            <Balance
              testID="running-balance"
              variant="caption"
              align="right"
              color={colors.label}
              paise={line.balancePaise}
            />
          )}
        </View>
      </Row>
      {note ? marks : null}
    </Touchable>
  );
}, showsTheSame);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    minHeight: 56,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  lit: { backgroundColor: tones.warning.ground },
  columns: { alignItems: 'flex-start' },
  words: { flex: 1 },
  written: { flexShrink: 1 },
  figures: { maxWidth: '58%' },
  struck: { textDecorationLine: 'line-through' },
});
