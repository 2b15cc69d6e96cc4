import { LANGUAGES } from '@kirana/core/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n';
import { chooseLanguage, useSettingsStore } from '../../stores/settingsStore';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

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
        options={OPTIONS}
        value={language}
        onChange={choose}
      />
    </Field>
  );
}
