import { gstinLooksMistyped } from '@kirana/core/gstin';
import { confirm } from '../../stores/feedbackStore';

/** True when `gstin` (parsed, or null) may be saved. A wrong check character gets one question. */
export async function keepsGstin(gstin, t) {
  if (!gstin || !gstinLooksMistyped(gstin)) return true;
  return confirm({
    title: t('shop.mistyped'),
    message: gstin,
    confirmLabel: t('shop.keepGstin'),
    cancelLabel: t('shop.correctGstin'),
    tone: 'warning',
  });
}
