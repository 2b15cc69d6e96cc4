import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, space } from '../../theme';
import { PlaceContext } from '../navigation/ScreenPlace';
import { Toast } from './Toast';

/**
 * A page: `header`, the body, the toast and a pinned `footer`, clear of the keyboard and the home
 * bar. With `scroll` the body scrolls inside the gutter; without, it is left to a list.
 */
export function Screen({ header, footer, scroll = false, children }) {
  const { focused, aboveTabs } = useContext(PlaceContext);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const clearance = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: aboveTabs ? 0 : bottomInset,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, clearance]}>
        {header}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {focused && <Toast style={!footer && !aboveTabs && styles.lastOnPage} />}
        {footer ? (
          <View style={[styles.footer, aboveTabs && styles.footerAboveTabs]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  lastOnPage: { marginBottom: space.md },
  footerAboveTabs: { paddingBottom: 0 },
});
