import { monthGrid, monthRange } from '@kirana/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { formatDay, formatMonth } from '../../i18n/format';
import { colors, radius, space, TOUCH_SIZE } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Sheet } from './Sheet';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MOST_WEEKS = 6;

/** A month grid for picking a day up to today. */
export function CalendarSheet({ title, value, onPick, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(value && value < today ? value : today);

  const turn = (icon, labelKey, months) => {
    const target = monthRange(month, months).from;
    return (
      <IconButton
        testID={`calendar-${labelKey}`}
        icon={icon}
        label={t(`date.${labelKey}`)}
        color={colors.primary}
        disabled={monthRange(month, Math.sign(months)).from > today}
        onPress={() => setMonth(target > today ? today : target)}
      />
    );
  };

  const dayCell = (day, weekday) => {
    if (!day) return <View key={weekday} style={styles.cell} />;
    return (
      <Touchable
        key={weekday}
        testID={`day-${day}`}
        label={formatDay(day, t, { year: true })}
        disabled={day > today}
        style={[styles.cell, day === today && styles.today, day === value && styles.picked]}
        onPress={() => {
          onPick(day);
          onClose();
        }}
      >
        <AppText color={day === value ? colors.onPrimary : colors.text}>
          {Number(day.slice(8))}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <Row gap={0}>
          {turn('play-back', 'previousYear', -12)}
          {turn('chevron-back', 'previousMonth', -1)}
          <AppText variant="label" align="center" style={styles.share}>
            {formatMonth(month, t)}
          </AppText>
          {turn('chevron-forward', 'nextMonth', 1)}
          {turn('play-forward', 'nextYear', 12)}
        </Row>
        <Row gap={0}>
          {WEEKDAYS.map((weekday) => (
            <AppText
              key={weekday}
              variant="caption"
              color={colors.muted}
              align="center"
              style={styles.share}
            >
              {t(`date.weekday.${weekday}`)}
            </AppText>
          ))}
        </Row>
        <View style={styles.weeks}>
          {monthGrid(month).map((week, index) => (
            <Row key={index} gap={0}>
              {week.map(dayCell)}
            </Row>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -space.md },
  share: { flex: 1 },
  // Always the tallest month's height, so the arrows stay under the finger.
  weeks: { minHeight: MOST_WEEKS * TOUCH_SIZE },
  cell: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.primaryTint },
  picked: { backgroundColor: colors.primary },
});
