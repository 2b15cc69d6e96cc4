import { dayInIndia } from '@kirana/core/dates';
import { previousValues } from '@kirana/core/entries';
import { formatRupees } from '@kirana/core/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Row } from '../../../components/ui/Row';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDayBriefly, formatMoment, formatRecentDay, formatTime } from '../../../i18n/format';
import { useBookStore } from '../../../stores/bookStore';
import { useKhataStore } from '../../../stores/khataStore';
import { colors, space, tones } from '../../../theme';
import { Balance } from '../Balance';
import { TONE_OF_TYPE } from '../tones';

/** "Edited · was Gave ₹500, 3 Jan": only what the last edit changed. */
function editText(previous, t, today) {
  const { type, amountPaise, date } = previous;
  const was = [
    amountPaise && t(`entry.did.${type}`, { amount: formatRupees(amountPaise) }),
    date && formatDayBriefly(date, t, today),
  ].filter(Boolean);
  return was.length > 0 ? t('entry.editedFrom', { was: was.join(', ') }) : t('entry.event.edited');
}

function Marks({ line, today }) {
  const { t } = useTranslation();
  const { id, billId, deleted } = line.current;
  const rejected = useBookStore((state) => state.rejectedIds.has(id));
  const unsent = useBookStore((state) => state.unsentIds.has(id));
  const previous = previousValues(line);
  if (!(billId || deleted || previous || rejected || unsent)) return null;
  return (
    <Row wrap gap={space.xs} style={styles.marks}>
      {billId && <Badge tone="primary" icon="receipt-outline" label={t('tabs.bill')} />}
      {deleted && <Badge label={t(billId ? 'entry.billCancelled' : 'entry.event.deleted')} />}
      {previous && (
        <Badge testID="entry-edited" icon="pencil" label={editText(previous, t, today)} />
      )}
      {rejected && (
        <Badge
          testID="entry-rejected"
          tone="danger"
          icon="alert-circle"
          label={t('common.rejected')}
        />
      )}
      {unsent && !rejected && (
        <Badge testID="entry-unsent" icon="cloud-upload-outline" label={t('common.unsent')} />
      )}
    </Row>
  );
}

/** One line of a customer's khata: date over note, and amount over the balance it left. */
export const EntryRow = memo(function Line({ line, today, onPress }) {
  const { t } = useTranslation();
  const { type, amountPaise, date, note, createdAt, deleted } = line.current;
  const inSpotlight = useKhataStore((state) => state.spotlight?.lineId === line.id);
  const written =
    dayInIndia(createdAt) === date
      ? formatTime(createdAt, t)
      : t('entry.writtenAt', { when: formatMoment(createdAt, t, today) });
  const marks = <Marks line={line} today={today} />;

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
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    minHeight: 56,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  lit: { backgroundColor: tones.warning.ground },
  columns: { alignItems: 'flex-start' },
  words: { flex: 1 },
  written: { flexShrink: 1 },
  figures: { maxWidth: '58%' },
  struck: { textDecorationLine: 'line-through' },
  marks: { rowGap: space.xs, marginTop: 2 },
});
