import { FlashList } from '@shopify/flash-list';
import { Platform } from 'react-native';

/** The number pad of iOS has no key to close it. A browser would close on any scroll, ours too. */
export const DISMISS_ON_DRAG = Platform.OS === 'ios' ? 'on-drag' : 'none';

const idOf = (item) => item.id;
// Otherwise the list follows its top row to wherever a sort or a search has moved it.
const KEEP_OFFSET = { disabled: true };

/** A virtualised list of items with ids, whose rows take the first tap even with a keyboard up. */
export function List(props) {
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      maintainVisibleContentPosition={KEEP_OFFSET}
      // With no row to tab to, a keyboard could not scroll a tall empty state.
      tabIndex={props.data.length === 0 ? 0 : undefined}
      {...props}
    />
  );
}
