import { LANGUAGES } from '@kirana/core/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LANGUAGE_NAMES } from '../../i18n';
import { chooseLanguage, useSettingsStore } from '../../stores/settingsStore';
import { TOUCH_SIZE } from '../../theme';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';

export function LanguagePicker() {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  const [error, setError] = useState(null);

  function choose(chosen) {
    setError(null);
    chooseLanguage(chosen).catch(setError);
  }

  return (
    <Field label={t('settings.language')} error={error}>
      <ChipGroup
        testID="language"
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
          style: styles.third,
        }))}
        value={language}
        onChange={choose}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  third: { flexGrow: 1, minWidth: '30%', minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
