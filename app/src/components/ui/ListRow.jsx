import { StyleSheet, View } from 'react-native';
import { colors, space, tones, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tappable line of a menu, a picker or the settings. */
export function ListRow({ label, caption, icon, tone, trailing, language, style, ...props }) {
  const ink = tones[tone]?.text;
  return (
    <Touchable
      label={caption ? `${label}, ${caption}` : label}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={22} color={ink ?? colors.primary} />}
      <View style={styles.texts}>
        <AppText color={ink} language={language}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color={colors.muted}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  texts: { flex: 1 },
});
