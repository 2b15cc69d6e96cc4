import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, tones, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LOOKS = {
  solid: (tone) => ({ ink: colors.onPrimary, ground: tone.solid, line: tone.solid }),
  soft: (tone) => ({ ink: tone.text, ground: tone.ground, line: tone.line }),
  outline: (tone) => ({ ink: tone.text, ground: colors.card, line: tone.line }),
  plain: (tone) => ({ ink: tone.text, ground: 'transparent', line: 'transparent' }),
};

/** `grow` shares a row equally with other buttons. `busy` is for waits on the network. */
export function Button({
  label,
  spokenLabel = label,
  icon,
  look = 'solid',
  tone = 'primary',
  busy = false,
  grow = false,
  style,
  ...props
}) {
  const { ink, ground, line } = LOOKS[look](tones[tone]);
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: line },
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <AppText
        variant={look === 'solid' ? 'body' : 'label'}
        strong
        color={ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1, textAlign: 'center', paddingHorizontal: 2 },
});
