import { Platform, StyleSheet, View } from 'react-native';
import { useFeedbackStore } from '../../stores/feedbackStore';

// How far the second tap of a double tap may land from the first.
const REACH = 28;

/** An unseen patch over the last tap, for as long as `shieldTaps` asks for one. */
export function TapShield() {
  const spot = useFeedbackStore((state) => state.shieldedSpot);
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      style={[styles.patch, { left: spot.x - REACH, top: spot.y - REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  // A tap's place is in the window, which in a browser may be wider than the app.
  patch: {
    position: Platform.OS === 'web' ? 'fixed' : 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
  },
});
