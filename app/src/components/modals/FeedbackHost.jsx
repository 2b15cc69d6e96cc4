import { Platform, StyleSheet, View } from 'react-native';
import { noteTap } from '../../stores/feedbackStore';
import { ConfirmDialog } from './ConfirmDialog';
import { TapShield } from './TapShield';

const TAP_LISTENER = {
  [Platform.OS === 'web' ? 'onPointerDown' : 'onTouchStart']: ({ nativeEvent }) =>
    noteTap({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
};

/** Mounted once, around the screens. Taps inside their sheets reach it too. */
export function FeedbackHost({ children }) {
  return (
    <View style={styles.fill} {...TAP_LISTENER}>
      {children}
      <TapShield />
      <ConfirmDialog />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
