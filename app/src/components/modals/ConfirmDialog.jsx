import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useFeedbackStore } from '../../stores/feedbackStore';
import { colors, radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';

/**
 * The question that `confirm` asked. iOS can present a modal only from the topmost one, so the root
 * and every sheet hold one of these, and only the topmost shows. The root's has no `sheetId`.
 */
export function ConfirmDialog({ sheetId }) {
  const { t } = useTranslation();
  const question = useFeedbackStore((state) =>
    state.sheets.at(-1) === sheetId ? state.question : null,
  );
  if (!question) return null;
  const { title, message, confirmLabel, tone = 'primary', answer } = question;
  const { cancelLabel = t('common.cancel'), icon = tone === 'primary' ? 'help' : 'alert' } =
    question;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <View testID="confirm-dialog" style={styles.dialog}>
          <IconDisc icon={icon} tone={tone} />
          <AppText role="heading" variant="h4" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color={colors.label} align="center">
              {message}
            </AppText>
          ) : null}
          <View style={styles.buttons}>
            <Button
              testID="confirm-no"
              label={cancelLabel}
              look="soft"
              tone="neutral"
              onPress={() => answer(false)}
            />
            <Button
              testID="confirm-yes"
              label={confirmLabel}
              tone={tone}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  // The safe answer comes first for a keyboard's focus, and last on screen.
  buttons: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.sm },
});
