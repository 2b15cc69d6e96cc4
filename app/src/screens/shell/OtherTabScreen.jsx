import { useTranslation } from 'react-i18next';
import { MessageScreen } from './MessageScreen';

export function OtherTabScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="browsers-outline"
      title={t('shell.otherTab')}
      hint={t('shell.otherTabHint')}
    />
  );
}
