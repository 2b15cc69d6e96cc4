import { ERASE } from '@kirana/core/keypad';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { colors, radius, tones, TOUCH_SIZE } from '../../../theme';

// Laid out as the calculator that stands on every shop counter.
const ROWS = [
  ['7', '8', '9', ERASE],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['0', '.', '+'],
];
const KEY_NAMES = { '.': 'dot', '+': 'plus', '−': 'minus', '×': 'times', [ERASE]: 'erase' };
// Drawn as icons, because the Indian scripts' fonts differ in their arithmetic signs.
const TOOL_ICONS = { '+': 'add', '−': 'remove', '×': 'close', [ERASE]: 'backspace-outline' };

/** Holding the erase key calls `onClear`. */
export const Keypad = memo(function Keys({ roomy, onKey, onClear }) {
  const { t } = useTranslation();

  const keyButton = (key) => {
    const name = KEY_NAMES[key];
    const toolIcon = TOOL_ICONS[key];
    return (
      <View key={key} style={key === '0' ? styles.wideSlot : styles.slot}>
        <Pressable
          testID={`key-${name ?? key}`}
          role="button"
          aria-label={name ? t(`keypad.${name}`) : key}
          style={({ pressed }) => [
            styles.key,
            roomy && styles.roomy,
            toolIcon && styles.tool,
            pressed && styles.pressed,
          ]}
          onPress={() => onKey(key)}
          onLongPress={key === ERASE ? onClear : undefined}
        >
          {toolIcon ? (
            <Icon name={toolIcon} size={26} color={colors.primaryDark} />
          ) : (
            <AppText variant="h2" maxFontSizeMultiplier={1.2}>
              {key}
            </AppText>
          )}
        </Pressable>
      </View>
    );
  };

  return (
    <View style={styles.pad}>
      {ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(keyButton)}
        </View>
      ))}
    </View>
  );
});

const HALF_GAP = 2;

const styles = StyleSheet.create({
  pad: { margin: -HALF_GAP },
  row: { flexDirection: 'row' },
  slot: { width: '25%', padding: HALF_GAP },
  wideSlot: { width: '50%', padding: HALF_GAP },
  key: {
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  roomy: { height: 54 },
  tool: { backgroundColor: colors.onPrimaryMuted },
  pressed: { backgroundColor: tones.primary.line },
});
