import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { DateField } from './DateField';

/** From and To, as `{ from, to }`. Picking one past the other brings the other along. */
export function DateRangeFields({ range: { from, to }, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      <DateField
        testID="range-from"
        label={t('date.from')}
        value={from}
        style={styles.half}
        onChange={(day) => onChange({ from: day, to: to && to < day ? day : to })}
      />
      <DateField
        testID="range-to"
        label={t('date.to')}
        value={to}
        style={styles.half}
        onChange={(day) => onChange({ from: from && from > day ? day : from, to: day })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
