import { View } from 'react-native';
import { modalGone } from '../../stores/feedbackStore';
import { ListRow } from '../ui/ListRow';
import { Sheet } from './Sheet';

/** Rare actions. `items` hold the props of ListRows; the menu closes as one is chosen. */
export function MenuSheet({ title, items, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(({ onPress, ...item }) => (
          <ListRow
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              modalGone().then(onPress);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
