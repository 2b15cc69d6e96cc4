import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** One of several choices when `selected` is given, otherwise a small offer to tap. */
export function Chip({
  label,
  spokenLabel = label,
  icon,
  selected,
  tone = 'primary',
  language,
  narrow = false,
  ...props
}) {
  const isChoice = selected !== undefined;
  const { text, ground, line, solid } = tones[tone];
  let look = { ink: text, backgroundColor: ground, borderColor: line };
  if (selected) look = { ink: colors.onPrimary, backgroundColor: solid, borderColor: solid };
  else if (isChoice) look = UNSELECTED;
  const { ink, ...face } = look;

  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      label={spokenLabel}
      style={styles.target}
      {...props}
    >
      <View style={[styles.face, narrow && styles.narrow, face]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        {label ? (
          <AppText variant="label" color={ink} language={language} style={styles.label}>
            {label}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const UNSELECTED = {
  ink: colors.label,
  backgroundColor: colors.card,
  borderColor: colors.inputLine,
};

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  face: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  narrow: { minWidth: 56, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
