import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Children side by side. `spread` pushes them apart; `wrap` lets them take another line. */
export function Row({ gap = space.sm, spread = false, wrap = false, style, ...props }) {
  return (
    <View
      style={[styles.row, { columnGap: gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
