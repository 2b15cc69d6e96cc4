import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { Field, inputBox } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A field that shows what was picked, as `text`, and opens a picker when pressed. */
export function PickerField({
  label,
  text,
  placeholder,
  hint,
  error,
  icon = 'chevron-down',
  style,
  ...props
}) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable label={`${label}: ${text ?? placeholder}`} style={inputBox({ error })} {...props}>
        <AppText color={text ? colors.text : colors.muted} style={styles.text}>
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} color={colors.muted} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: space.xs } });
