import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Chip } from './Chip';
import { Row } from './Row';

/**
 * One choice among `options`, each `{ value, label }` and any other prop of a Chip. They wrap, or
 * with `scroll` run off the edge of the screen. Each chip's test id is `<testID>-<value>`.
 */
export function ChipGroup({ label, options, value, onChange, scroll = false, testID }) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll}>
      {options.map(({ value: choice, ...chip }) => (
        <Chip
          key={String(choice)}
          testID={testID && `${testID}-${choice}`}
          selected={choice === value}
          onPress={() => onChange(choice)}
          {...chip}
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrolled: { paddingHorizontal: space.lg },
});
