import { AppText } from '../../components/ui/AppText';
import { FormTextField } from '../../components/ui/FormTextField';
import { DECIMAL_INPUT_PROPS } from '../../constants/inputProps';

export function RateField(fieldProps) {
  return (
    <FormTextField
      icon="cash-outline"
      trailing={<AppText variant="secondary">% of deal value</AppText>}
      selectTextOnFocus
      {...DECIMAL_INPUT_PROPS}
      {...fieldProps}
    />
  );
}
