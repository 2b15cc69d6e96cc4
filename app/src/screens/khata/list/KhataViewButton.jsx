import { KHATA_FILTERS, KHATA_SORTS } from '@kirana/core/khataList';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Field } from '../../../components/ui/Field';
import { IconButton } from '../../../components/ui/IconButton';
import { chooseKhataView, useKhataStore } from '../../../stores/khataStore';
import { colors } from '../../../theme';

/** The one button for sorting and filtering. While a filter hides customers, it names the filter. */
export function KhataViewButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const view = useKhataStore((state) => state.view);
  const title = t('khata.sortAndFilter');
  const close = () => setOpen(false);
  const opener = { testID: 'khata-view', onPress: () => setOpen(true) };

  const choice = (part, values) => (
    <Field label={t(`khata.${part}Title`)}>
      <ChipGroup
        testID={part}
        label={t(`khata.${part}Title`)}
        value={view[part]}
        options={values.map((value) => ({ value, label: t(`khata.${part}.${value}`) }))}
        onChange={(value) => chooseKhataView({ [part]: value })}
      />
    </Field>
  );

  return (
    <>
      {view.filter === 'all' ? (
        <IconButton {...opener} icon="options-outline" color={colors.primary} label={title} />
      ) : (
        <Button {...opener} icon="options" look="soft" label={t(`khata.filter.${view.filter}`)} />
      )}
      {open && (
        <Sheet
          title={title}
          footer={<Button testID="view-done" label={t('common.done')} onPress={close} />}
          onClose={close}
        >
          {choice('sort', KHATA_SORTS)}
          {choice('filter', KHATA_FILTERS)}
        </Sheet>
      )}
    </>
  );
}
