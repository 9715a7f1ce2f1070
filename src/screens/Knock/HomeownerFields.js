import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/ui/FormTextField';
import { Switch } from '../../components/ui/Switch';
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
  WRAPPING_INPUT_PROPS,
} from '../../constants/inputProps';
import { resolveSmsConsent } from '../../lib/knockForm';

export const HomeownerFields = memo(function HomeownerFields({ form: { control, setFocus } }) {
  const fieldProps = { control, isLabelHidden: true };
  return (
    <>
      <FormTextField
        {...fieldProps}
        {...NAME_INPUT_PROPS}
        name="name"
        label="Homeowner’s name"
        onNext={() => setFocus('phone')}
      />
      <FormTextField
        {...fieldProps}
        {...PHONE_INPUT_PROPS}
        name="phone"
        label="Phone"
        trailing={<SmsConsentSwitch control={control} />}
        onNext={() => setFocus('email')}
      />
      <FormTextField
        {...fieldProps}
        {...EMAIL_INPUT_PROPS}
        name="email"
        label="Email"
        onNext={() => setFocus('note')}
      />
      <FormTextField
        {...fieldProps}
        {...WRAPPING_INPUT_PROPS}
        name="note"
        label="Note"
        icon="create-outline"
      />
    </>
  );
});

function SmsConsentSwitch({ control }) {
  const interest = useWatch({ control, name: 'interest' });
  const { value: smsConsent, onChange } = useController({ control, name: 'smsConsent' }).field;
  return (
    <Switch
      isLabelVisible
      label="OK to text"
      value={resolveSmsConsent({ smsConsent, interest })}
      onValueChange={onChange}
    />
  );
}
