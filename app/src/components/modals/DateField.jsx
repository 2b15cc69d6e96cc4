import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../i18n/format';
import { PickerField } from '../ui/PickerField';
import { CalendarSheet } from './CalendarSheet';

export function DateField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        text={value ? formatDay(value, t, { year: true }) : null}
        placeholder={t('date.pick')}
        onPress={() => setPicking(true)}
        {...props}
      />
      {picking && (
        <CalendarSheet
          title={label}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
