import { shiftDay } from '@kirana/core/dates';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarSheet } from '../../../components/modals/CalendarSheet';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Row';
import { useToday } from '../../../hooks/useToday';
import { formatDayBriefly } from '../../../i18n/format';

export const DateChips = memo(function Dates({ value, onChange }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const today = useToday();
  const recentDays = { today, yesterday: shiftDay(today, -1) };
  const otherDay = Object.values(recentDays).includes(value)
    ? null
    : formatDayBriefly(value, t, today);

  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('entry.date')}>
        {Object.entries(recentDays).map(([name, day]) => (
          <Chip
            key={name}
            testID={`date-${name}`}
            label={t(`date.${name}`)}
            selected={value === day}
            onPress={() => onChange(day)}
          />
        ))}
        <Chip
          testID="date-other"
          icon={otherDay ? undefined : 'calendar-outline'}
          label={otherDay}
          spokenLabel={otherDay ?? t('date.pick')}
          selected={Boolean(otherDay)}
          onPress={() => setPicking(true)}
        />
      </Row>
      {picking && (
        <CalendarSheet
          title={t('entry.date')}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
