import { rangeOfPeriod } from '@kirana/core/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateRangeFields } from '../../components/modals/DateRangeFields';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';

/** Chooses `{ period, from, to }`. A custom range starts as the last seven days. */
export function PeriodPicker({ periods, choice, onChange, testID }) {
  const { t } = useTranslation();
  const lastWeek = rangeOfPeriod({ period: 'week' }, useToday());
  return (
    <View style={styles.picker}>
      <ChipGroup
        scroll
        testID={testID}
        label={t('report.dates')}
        options={periods.map((value) => ({ value, label: t(`report.period.${value}`) }))}
        value={choice.period}
        onChange={(period) => onChange({ ...lastWeek, ...choice, period })}
      />
      {choice.period === 'custom' && (
        <View style={styles.range}>
          <DateRangeFields range={choice} onChange={(range) => onChange({ ...choice, ...range })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingTop: space.sm },
  range: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
