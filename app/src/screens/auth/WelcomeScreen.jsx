import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/icon.png';
import { LanguagePicker } from '../../components/forms/LanguagePicker';
import { Header } from '../../components/navigation/Header';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useSessionStore } from '../../stores/sessionStore';
import { colors, radius, space } from '../../theme';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';

/** With the keyboard up it shrinks, so that the field and its button fit a small phone. */
function Masthead({ compact }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (compact) return <Header title={t('welcome.appName')} />;
  return (
    <Row gap={space.md} style={[styles.masthead, { paddingTop: insets.top + space.xl }]}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <View style={styles.titles}>
        <AppText role="heading" variant="h3" color={colors.onPrimary}>
          {t('welcome.appName')}
        </AppText>
        <AppText variant="small" color={colors.onPrimaryMuted}>
          {t('welcome.tagline')}
        </AppText>
      </View>
    </Row>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const reason = useSessionStore((state) => state.reason);
  const keyboardShown = useKeyboardShown();
  const lastPhone = useSessionStore((state) => state.phone);
  // The last code that went out, as `{ phone, resendAt }`.
  const [sent, setSent] = useState(null);
  const [typingCode, setTypingCode] = useState(false);

  function awaitCode(request) {
    setSent(request);
    setTypingCode(true);
  }

  return (
    <Screen scroll header={<Masthead compact={keyboardShown} />}>
      {reason && !sent && <Notice testID="session-ended" message={t(`welcome.${reason}`)} />}
      {!typingCode && !keyboardShown && <LanguagePicker />}
      <Card style={styles.card}>
        {typingCode ? (
          <CodeForm sent={sent} onSent={awaitCode} onChangeNumber={() => setTypingCode(false)} />
        ) : (
          <PhoneForm initialPhone={sent?.phone ?? lastPhone ?? ''} sent={sent} onSent={awaitCode} />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { backgroundColor: colors.primary, padding: space.lg, paddingBottom: space.xl },
  logo: { width: 64, height: 64, borderRadius: radius.card },
  titles: { flex: 1 },
  card: { padding: space.lg, gap: space.md },
});
