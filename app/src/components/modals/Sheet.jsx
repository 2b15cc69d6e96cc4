import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  confirmDiscard,
  isCovered,
  registerSheet,
  useFeedbackStore,
} from '../../stores/feedbackStore';
import { colors, MAX_SHEET_WIDTH, radius, space } from '../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { ConfirmDialog } from './ConfirmDialog';
import { releaseFocus } from './releaseFocus';
import { TapShield } from './TapShield';

// A short rise, not a slide from the edge: a finger already on its way must find its key in place.
const RISE = { from: 24, duration: 120 };
const IN_BROWSER = Platform.OS === 'web';

/**
 * A bottom sheet, open for as long as it is mounted. The body scrolls above a pinned `footer`; with
 * `tall` it fills the screen and is left to a list. While `dirty`, closing asks first.
 */
export function Sheet({
  title,
  subtitle,
  actions = [],
  footer,
  tall = false,
  dirty = false,
  onClose,
  testID,
  children,
}) {
  const { t } = useTranslation();
  const id = useId();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // A phone hides a covered modal from its screen reader by itself.
  const covered = useFeedbackStore((state) => IN_BROWSER && isCovered(state, id));
  const [rise] = useState(() => new Animated.Value(RISE.from));

  useLayoutEffect(releaseFocus, []);
  useEffect(() => registerSheet(id), [id]);
  useEffect(() => {
    const useNativeDriver = !IN_BROWSER;
    const rising = Animated.timing(rise, { toValue: 0, duration: RISE.duration, useNativeDriver });
    rising.start();
    return () => rising.stop();
  }, [rise]);

  async function askToClose() {
    if (!dirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={askToClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.sm }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={askToClose}
        />
        <Animated.View
          testID={testID}
          style={[
            styles.sheet,
            tall && styles.fill,
            { paddingBottom: bottomInset + space.md, transform: [{ translateY: rise }] },
          ]}
        >
          <Row gap={0} style={styles.header}>
            <View style={styles.fill}>
              <AppText role="heading" variant="h5">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color={colors.muted}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {actions.map((action) => (
              <IconButton key={action.icon} {...action} />
            ))}
            <IconButton
              testID="sheet-close"
              icon="close"
              label={t('common.close')}
              onPress={askToClose}
            />
          </Row>
          {tall ? (
            <View style={[styles.fill, styles.body]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <TapShield />
      <ConfirmDialog sheetId={id} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  scroller: { flexGrow: 0 },
  body: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 6 },
});
