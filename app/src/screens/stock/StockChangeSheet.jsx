import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@kirana/core/ids';
import { stockChangeSchema } from '@kirana/core/productForm';
import { addQuantities } from '@kirana/core/quantity';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/modals/Sheet';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { useTask } from '../../hooks/useTask';
import { quantityText } from '../../i18n/billText';
import { showToast } from '../../stores/feedbackStore';
import { moveStock } from '../../stores/stockStore';
import { FigureField } from './FigureField';

/** Adds goods that came in (`reason` "restock"), or corrects the count ("adjust"). */
export function StockChangeSheet({ product, reason, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const { name, qty, unit } = product;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { quantity: '' },
    resolver: zodResolver(stockChangeSchema(reason, product)),
  });

  const save = useTask(
    handleSubmit(async ({ quantity: delta }) => {
      if (delta !== 0) await moveStock({ id, productId: product.id, delta, reason });
      const quantity = quantityText(addQuantities(qty, delta), unit, t);
      showToast({ message: t('stock.changed', { name, quantity }) });
      onClose();
    }),
  );

  return (
    <Sheet
      title={t(`stock.${reason}`)}
      subtitle={t('stock.changed', { name, quantity: quantityText(qty, unit, t) })}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button testID="stock-save" label={t('common.save')} onPress={() => save.run()} />}
    >
      <FigureField
        testID="stock-quantity"
        control={control}
        name="quantity"
        label={t(`stock.${reason}Label`)}
        suffix={t(`unit.${unit}`)}
        autoFocus
        onSubmitEditing={() => save.run()}
      />
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
