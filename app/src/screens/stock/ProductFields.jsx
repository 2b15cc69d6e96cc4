import { GST_RATES } from '@kirana/core/gst';
import { UNITS } from '@kirana/core/quantity';
import { searchByName } from '@kirana/core/search';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Field } from '../../components/ui/Field';
import { FormTextField } from '../../components/ui/FormTextField';
import { Row } from '../../components/ui/Row';
import { useBookStore } from '../../stores/bookStore';

const MOST_SUGGESTIONS = 6;

function CategoryField({ control, categories }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  const suggestions = searchByName(categories, field.value)
    .filter(({ name }) => name !== field.value)
    .slice(0, MOST_SUGGESTIONS);
  return (
    <View>
      <FormTextField
        testID="product-category"
        control={control}
        name="category"
        label={t('product.category')}
        hint={t('product.categoryHint')}
        autoCapitalize="words"
      />
      <Row wrap>
        {suggestions.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => field.onChange(name)} />
        ))}
      </Row>
    </View>
  );
}

function ChoiceField({ label, field, ...props }) {
  return (
    <Field label={label}>
      <ChipGroup label={label} value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}

export function ProductFields({ control, categories, isNew }) {
  const { t } = useTranslation();
  const registered = useBookStore((state) => state.shop?.gstRegistered);
  const { field: unit } = useController({
    control,
    name: 'unit',
    rules: { deps: ['openingQty', 'lowStockAt'] },
  });
  const { field: gstRate } = useController({ control, name: 'gstRatePct' });

  const figureField = (name, testID, labelKey, hint) => (
    <FormTextField
      testID={testID}
      control={control}
      name={name}
      label={t(`product.${labelKey}`, { unit: t(`unit.${unit.value}`) })}
      hint={hint}
      inputMode="decimal"
    />
  );

  return (
    <>
      <FormTextField
        testID="product-name"
        control={control}
        name="name"
        label={t('product.name')}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <ChoiceField
        testID="product-unit"
        label={t('product.unit')}
        field={unit}
        options={UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
      />
      {figureField(
        'salePrice',
        'product-sale-price',
        registered ? 'salePriceWithGst' : 'salePrice',
      )}
      {figureField(
        'purchasePrice',
        'product-purchase-price',
        registered ? 'purchasePriceBeforeGst' : 'purchasePrice',
        t('product.purchasePriceHint'),
      )}
      {isNew && figureField('openingQty', 'product-opening', 'openingQty')}
      {figureField('lowStockAt', 'product-low-at', 'lowStockAt')}
      <CategoryField control={control} categories={categories} />
      <ChoiceField
        testID="product-gst"
        label={t('product.gstRate')}
        field={gstRate}
        options={GST_RATES.map((value) => ({ value, label: `${value}%` }))}
      />
      <FormTextField
        testID="product-hsn"
        control={control}
        name="hsn"
        label={t('product.hsn')}
        inputMode="numeric"
      />
    </>
  );
}
