import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAutoFocus } from '../../hooks/useAutoFocus';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, space, TOUCH_SIZE } from '../../theme';
import { textStylesOf } from '../../theme/textStyles';
import { AppText } from './AppText';
import { Field, inputBox } from './Field';
import { Icon } from './Icon';

/** A labelled TextInput. Without a visible `label` it needs a `spokenLabel`. */
export function TextField({
  ref,
  autoFocus = false,
  label,
  spokenLabel = label,
  hint,
  error,
  icon,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  const focusesAtOnce = useAutoFocus(input, autoFocus);
  const [focused, setFocused] = useState(false);
  const textStyles = textStylesOf(useLanguage());
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={inputBox({ error, focused })}>
        {icon && <Icon name={icon} color={colors.muted} />}
        {prefix && (
          <AppText variant="input" color={colors.label}>
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={input}
          autoFocus={focusesAtOnce}
          aria-label={spokenLabel}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.5}
          style={[textStyles.input, styles.input]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE - 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
