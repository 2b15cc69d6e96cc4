import { zodResolver } from '@hookform/resolvers/zod';
import {
  billFormSchema,
  emptyDraft,
  priceDraft,
  stepQuantity,
  withTypedQuantity,
} from '@kirana/core/billForm';
import { useCallback, useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/format';
import { showToast } from '../../stores/feedbackStore';

/** The bill form: its `draft` as typed, that draft `priced`, and the ways to change a line. */
export function useBillDraft(id, shop, productsById) {
  const { t } = useTranslation();
  const counter = useMemo(() => ({ shop, productsById }), [shop, productsById]);
  const form = useForm({
    defaultValues: emptyDraft(id, shop),
    resolver: zodResolver(billFormSchema(counter)),
  });
  const { control, getValues, setValue, trigger } = form;
  const { isSubmitted } = form.formState;
  const draft = useWatch({ control });
  const priced = useMemo(() => priceDraft(draft, counter), [draft, counter]);

  // One field can mend another: paying cash needs no customer.
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [priced, isSubmitted, trigger]);

  // Otherwise a shop that corrects its state would charge IGST on its next bill.
  useEffect(() => setValue('buyerStateCode', shop.stateCode), [shop.stateCode, setValue]);

  const onStep = useCallback(
    (product, step) => {
      const { value, error } = stepQuantity(getValues('lines'), product, step);
      if (error) showToast({ message: errorText(error, t), tone: 'warning' });
      else setValue('lines', value);
    },
    [getValues, setValue, t],
  );
  const onType = useCallback(
    (product, typed) => setValue('lines', withTypedQuantity(getValues('lines'), product.id, typed)),
    [getValues, setValue],
  );

  return { form, draft, priced, stepper: { submitted: isSubmitted, onStep, onType } };
}
