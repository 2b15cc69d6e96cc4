import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { quantityText } from '../../i18n/billText';
import { useBookStore } from '../../stores/bookStore';
import { colors, space } from '../../theme';
import { IncompleteNotice } from './IncompleteNotice';
import { StockBadges } from './StockBadges';
import { StockChangeSheet } from './StockChangeSheet';

/** A product's count, and the two ways to change it. */
export function StockCountCard({ product }) {
  const { t } = useTranslation();
  const complete = useBookStore((state) => state.complete);
  const [reason, setReason] = useState(null);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="caption" color={colors.label}>
          {t('stock.inStock')}
        </AppText>
        <Row spread wrap>
          <AppText testID="stock-count" variant="h2">
            {quantityText(product.qty, product.unit, t)}
          </AppText>
          <StockBadges product={product} />
        </Row>
      </View>
      <IncompleteNotice />
      <Row style={styles.buttons}>
        <Button
          grow
          testID="restock"
          look="soft"
          label={t('stock.restock')}
          onPress={() => setReason('restock')}
        />
        <Button
          grow
          testID="correct-count"
          look="outline"
          label={t('stock.adjust')}
          // A correction is the difference from the count, so that count must be whole.
          disabled={!complete}
          onPress={() => setReason('adjust')}
        />
      </Row>
      {reason && (
        <StockChangeSheet product={product} reason={reason} onClose={() => setReason(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  buttons: { alignItems: 'stretch' },
});
