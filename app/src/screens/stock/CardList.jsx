import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

// Left on, FlashList follows a row that a search or a new bill has moved.
const STAY_PUT = { disabled: true };

const Gap = () => <View style={styles.gap} />;

/** A long list of cards inside the page's gutter. */
export function CardList(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
