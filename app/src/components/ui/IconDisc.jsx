import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import { Icon } from './Icon';

export function IconDisc({ icon, tone = 'primary' }) {
  return (
    <View style={[styles.disc, { backgroundColor: tones[tone].ground }]}>
      <Icon name={icon} size={32} color={tones[tone].solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 68,
    height: 68,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
