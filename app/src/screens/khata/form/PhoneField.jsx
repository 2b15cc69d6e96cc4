import { FormTextField } from '../../../components/ui/FormTextField';

export function PhoneField(props) {
  return (
    <FormTextField
      name="phone"
      testID="customer-phone"
      prefix="+91"
      inputMode="tel"
      autoComplete="off"
      {...props}
    />
  );
}
