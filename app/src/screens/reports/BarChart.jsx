import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { colors, space } from '../../theme';

const BAR_HEIGHT = 8;

/** Named items, largest first, each with a bar as long as its `sizeOf` and its `figureOf` in words. */
export function BarChart({ title, items, sizeOf, figureOf, testID }) {
  const largest = sizeOf(items[0]) || 1;
  const bar = (percent, fill) => (
    <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={fill} />
  );
  return (
    <Card testID={testID} style={styles.card}>
      <AppText role="heading" variant="h5">
        {title}
      </AppText>
      {items.map((item) => (
        <View key={item.key} testID="top-product" accessible style={styles.item}>
          <Row style={styles.top}>
            <AppText variant="small" style={styles.name}>
              {item.name}
            </AppText>
            <AppText variant="label">{figureOf(item)}</AppText>
          </Row>
          <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
            {bar(100, colors.primaryTint)}
            {bar((100 * sizeOf(item)) / largest, colors.primary)}
          </Svg>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  item: { gap: space.xs },
  top: { alignItems: 'flex-start' },
  name: { flex: 1 },
});
