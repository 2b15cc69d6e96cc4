import { useTranslation } from 'react-i18next';
import { Header } from '../../components/navigation/Header';
import { Button } from '../../components/ui/Button';
import { ReadPending } from '../../components/ui/ReadPending';
import { Screen } from '../../components/ui/Screen';
import { priceText } from '../../i18n/billText';
import { ProductBrowser } from './ProductBrowser';
import { ProductCard } from './ProductCard';
import { useCatalogue } from './useCatalogue';
import { useRestockSheet } from './useRestockSheet';

export function StockScreen({ navigation }) {
  const { t } = useTranslation();
  const { catalogue, pending } = useCatalogue();
  const { restock, sheet } = useRestockSheet(catalogue);

  const renderProduct = (product) => (
    <ProductCard
      testID="product-row"
      product={product}
      caption={[priceText(product, t), catalogue.categoryNames.get(product.categoryId)]
        .filter(Boolean)
        .join(' · ')}
      onRestock={restock}
    />
  );

  const addButton = (
    <Button
      testID="add-product"
      icon="add"
      label={t('stock.addProduct')}
      onPress={() => navigation.navigate('ProductForm')}
    />
  );

  return (
    <Screen
      header={<Header title={t('tabs.stock')} />}
      footer={catalogue?.products.length ? addButton : null}
    >
      {catalogue ? (
        <ProductBrowser testID="stock" catalogue={catalogue} renderProduct={renderProduct} />
      ) : (
        <ReadPending {...pending} />
      )}
      {sheet}
    </Screen>
  );
}
