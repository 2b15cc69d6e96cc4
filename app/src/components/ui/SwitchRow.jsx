import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { ListRow } from './ListRow';

/** An on/off setting whose whole row is the switch, which is easier on a thumb. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
