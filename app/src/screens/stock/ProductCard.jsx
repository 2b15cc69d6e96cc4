import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Touchable } from '../../components/ui/Touchable';
import { quantityText } from '../../i18n/billText';
import { colors, space } from '../../theme';
import { StockBadges } from './StockBadges';

/** A product with its count. It opens the product's form, and has Restock at its edge. */
export const ProductCard = memo(function ProductCard({ product, caption, onRestock, testID }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        testID={testID}
        style={styles.body}
        onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
      >
        <Row style={styles.top}>
          <AppText strong style={styles.name}>
            {product.name}
          </AppText>
          <AppText testID="product-qty" strong align="right" style={styles.count}>
            {quantityText(product.qty, product.unit, t)}
          </AppText>
        </Row>
        <Row spread wrap>
          <AppText variant="caption" color={colors.muted} style={styles.caption}>
            {caption}
          </AppText>
          <StockBadges product={product} />
        </Row>
      </Touchable>
      <IconButton
        testID="row-restock"
        icon="add-circle-outline"
        color={colors.primary}
        label={`${t('stock.restock')}: ${product.name}`}
        style={styles.restock}
        onPress={() => onRestock(product.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  body: { flex: 1, gap: 2, padding: space.md },
  top: { alignItems: 'flex-start' },
  name: { flex: 1 },
  count: { maxWidth: '50%' },
  caption: { flexShrink: 1 },
  restock: { height: 'auto', borderLeftWidth: 1, borderColor: colors.line },
});
