import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** The splash's own colour, with no words: the language and its font are not loaded yet. */
export function StartingScreen() {
  return <View testID="app-starting" style={styles.page} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.primary },
});
