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
import { FigureField } from './FigureField';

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

  const unitName = t(`unit.${unit.value}`);
  const inUnits = { control, suffix: unitName };
  const perUnit = { control, prefix: '₹', suffix: `/ ${unitName}` };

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
      <FigureField
        testID="product-sale-price"
        name="salePrice"
        label={t(registered ? 'product.salePriceWithGst' : 'product.salePrice')}
        {...perUnit}
      />
      <FigureField
        testID="product-purchase-price"
        name="purchasePrice"
        label={t(registered ? 'product.purchasePriceBeforeGst' : 'product.purchasePrice')}
        hint={t('product.purchasePriceHint')}
        {...perUnit}
      />
      {isNew && (
        <FigureField
          testID="product-opening"
          name="openingQty"
          label={t('product.openingQty')}
          {...inUnits}
        />
      )}
      <FigureField
        testID="product-low-at"
        name="lowStockAt"
        label={t('product.lowStockAt')}
        {...inUnits}
      />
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
