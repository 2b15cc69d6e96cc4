import { StyleSheet } from 'react-native';
import { radius, space, tones, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const ICONS = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A pastel message in the flow of a page. `action` is `{ label, onPress, testID }`. */
export function Notice({ message, tone = 'primary', icon = ICONS[tone], action, style, testID }) {
  const { text, ground, line } = tones[tone];
  return (
    <Row
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: ground, borderColor: line }, style]}
    >
      <Icon name={icon} color={text} />
      <AppText variant="small" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable style={styles.action} {...action}>
          <AppText variant="label" color={text} align="center" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.control, borderWidth: 1 },
  message: { flex: 1, paddingVertical: space.sm },
  action: {
    minWidth: TOUCH_SIZE,
    maxWidth: '42%',
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
