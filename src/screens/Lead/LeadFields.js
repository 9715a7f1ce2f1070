import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { FormTextField } from '../../components/ui/FormTextField';
import { Switch } from '../../components/ui/Switch';
import {
  ADDRESS_INPUT_PROPS,
  DECIMAL_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from '../../constants/inputProps';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { DuplicateLeadBanner } from './DuplicateLeadBanner';

export function LeadFields({ form, isNewLead }) {
  const { control, setFocus } = form;
  const { field: consentField } = useController({ control, name: 'smsConsent' });

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, city and ZIP"
        onNext={() => setFocus('name')}
        {...ADDRESS_INPUT_PROPS}
      />
      {isNewLead && <DuplicateLeadBanner control={control} />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Homeowner’s name"
        onNext={() => setFocus('phone')}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        trailing={
          <Switch
            isLabelVisible
            label="OK to text"
            value={consentField.value}
            onValueChange={consentField.onChange}
          />
        }
        onNext={() => setFocus('email')}
        {...PHONE_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        onNext={() => setFocus('dealValue')}
        {...EMAIL_INPUT_PROPS}
      />
      <View style={styles.dealFields}>
        <FormTextField
          control={control}
          name="dealValue"
          label="Deal value"
          placeholder="$"
          icon="cash-outline"
          onNext={() => setFocus('systemKw')}
          style={commonStyles.fill}
          {...DECIMAL_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="systemKw"
          label="System size"
          trailing={<AppText variant="secondary">kW</AppText>}
          icon="flash-outline"
          returnKeyType="done"
          style={commonStyles.fill}
          {...DECIMAL_INPUT_PROPS}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dealFields: { flexDirection: 'row', gap: SPACING.md },
});
