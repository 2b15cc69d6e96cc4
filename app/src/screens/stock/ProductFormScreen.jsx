import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@kirana/core/ids';
import { productFormSchema, productFormValues } from '@kirana/core/productForm';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/navigation/Header';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ReadPending } from '../../components/ui/ReadPending';
import { Screen } from '../../components/ui/Screen';
import { useTask } from '../../hooks/useTask';
import { useBookStore } from '../../stores/bookStore';
import { confirm, confirmDiscard, showToast } from '../../stores/feedbackStore';
import { saveProduct, setProductDeleted } from '../../stores/stockStore';
import { ProductFields } from './ProductFields';
import { StockCountCard } from './StockCountCard';
import { useCatalogue } from './useCatalogue';

const resolver = (values, ...rest) => zodResolver(productFormSchema(values))(values, ...rest);

function ProductForm({ navigation, product, name: typedName, catalogue }) {
  const { t } = useTranslation();
  const categories = useBookStore((state) => state.categories);
  const [id] = useState(() => product?.id ?? newId());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      ...productFormValues(product, categories),
      ...(typedName && { name: typedName }),
    },
    resolver,
  });

  const finished = useRef(false);
  function finish(message) {
    finished.current = true;
    showToast({ message });
    navigation.goBack();
  }

  usePreventRemove(formState.isDirty, async ({ data }) => {
    if (finished.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  const save = useTask(
    handleSubmit(async (form) => {
      if (finished.current) return;
      await saveProduct(id, form);
      finish(t('product.saved', { name: form.name }));
    }),
  );

  const remove = useTask(async () => {
    const agreed = await confirm({
      title: t('product.deleteTitle', { name: product.name }),
      message: t('product.deleteMessage'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (!agreed) return;
    await setProductDeleted(id, true);
    finish(t('product.deleted', { name: product.name }));
  });

  const deleteAction = {
    testID: 'product-delete',
    icon: 'trash-outline',
    label: t('product.delete'),
    onPress: () => remove.run(),
  };

  return (
    <Screen
      scroll
      header={
        <Header
          title={product?.name ?? t('stock.addProduct')}
          onBack={navigation.goBack}
          actions={product ? [deleteAction] : []}
        />
      }
      footer={
        <>
          <ErrorNotice error={save.error ?? remove.error} />
          <Button testID="product-save" label={t('common.save')} onPress={() => save.run()} />
        </>
      }
    >
      {product && <StockCountCard product={product} />}
      <ProductFields control={control} categories={catalogue.categories} isNew={!product} />
    </Screen>
  );
}

/** Edits the product of `params.productId`, or adds one, starting from `params.name`. */
export function ProductFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { catalogue, pending } = useCatalogue();
  if (!catalogue) {
    return (
      <Screen header={<Header title={t('tabs.stock')} onBack={navigation.goBack} />}>
        <ReadPending {...pending} />
      </Screen>
    );
  }
  return (
    <ProductForm
      navigation={navigation}
      catalogue={catalogue}
      product={catalogue.productsById.get(params?.productId)}
      name={params?.name}
    />
  );
}
