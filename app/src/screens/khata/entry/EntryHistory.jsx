import { historyOf } from '@kirana/core/entries';
import { formatRupees } from '@kirana/core/money';
import { movedFrom, movedTo } from '@kirana/core/moves';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { useToday } from '../../../hooks/useToday';
import { formatDayBriefly, formatMoment } from '../../../i18n/format';
import { useBookStore } from '../../../stores/bookStore';
import { colors, space, tones } from '../../../theme';

/** Every value that a line has had, and when it changed: what settles a dispute. */
export function EntryHistory({ line }) {
  const { t } = useTranslation();
  const today = useToday();
  const customers = useBookStore((state) => state.customers);
  function eventText(version) {
    const [to, from] = [movedTo(version, customers), movedFrom(version, customers)];
    if (!to && !from) return t(`entry.event.${version.event}`);
    return t(to ? 'entry.moved.to' : 'entry.moved.from', { name: (to ?? from).name });
  }
  const noteChanged = line.earlier.some(({ note }) => note !== line.current.note);
  const valuesOf = ({ type, amountPaise, date, note }) =>
    [
      t(`entry.did.${type}`, { amount: formatRupees(amountPaise) }),
      formatDayBriefly(date, t, today),
      noteChanged && note,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <View style={styles.history}>
      <AppText role="heading" variant="label" color={colors.label}>
        {t('entry.history')}
      </AppText>
      {historyOf(line).map((version) => (
        <View key={version.id} testID="entry-version" style={styles.version}>
          <AppText variant="small" style={version.deleted && styles.struck}>
            {valuesOf(version)}
          </AppText>
          <AppText variant="caption" color={colors.muted}>
            {`${eventText(version)} · ${formatMoment(version.updatedAt, t, today)}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: 6 },
  version: { paddingLeft: space.sm, borderLeftWidth: 2, borderColor: tones.primary.line },
  struck: { textDecorationLine: 'line-through' },
});
