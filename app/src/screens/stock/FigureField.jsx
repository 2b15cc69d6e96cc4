import { AppText } from '../../components/ui/AppText';
import { FormTextField } from '../../components/ui/FormTextField';
import { colors } from '../../theme';

/** A form's field for a price or a quantity, with its unit as `suffix`. */
export function FigureField({ label, suffix, ...props }) {
  return (
    <FormTextField
      label={label}
      spokenLabel={`${label} (${suffix})`}
      inputMode="decimal"
      trailing={<AppText color={colors.muted}>{suffix}</AppText>}
      {...props}
    />
  );
}
