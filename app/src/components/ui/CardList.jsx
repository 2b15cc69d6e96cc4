import { StyleSheet, View } from 'react-native';
import { List } from './List';
import { space } from '../../theme';

const Gap = () => <View style={styles.gap} />;

/** A long list of cards inside the page's gutter. */
export function CardList(props) {
  return <List ItemSeparatorComponent={Gap} contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
