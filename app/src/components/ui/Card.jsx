import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radius, space } from '../../theme';
import { Touchable } from './Touchable';

/** A white card; with `onPress` and a `label`, one that is a button. */
export function Card({ style, ...props }) {
  const Box = props.onPress ? Touchable : View;
  return <Box style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...cardShadow,
  },
});
