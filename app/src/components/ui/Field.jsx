import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** A label above a control, and below it the words for `error` (a code), or else the hint. */
export function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="label" color={colors.label}>
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? <FieldError error={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color={colors.muted}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The box around anything that is typed into or picked from. */
export const inputBox = ({ error, focused }) => [
  styles.box,
  focused && styles.focused,
  error && styles.wrong,
];

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.inputLine,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  wrong: { borderColor: colors.danger },
});
