import { FormFooter } from '../../components/FormFooter';
import { AppText } from '../../components/ui/AppText';
import { FormScreen } from '../../components/ui/FormScreen';
import { FormTextField } from '../../components/ui/FormTextField';
import { StackHeader } from '../../components/ui/StackHeader';
import { TEAM_NAME_INPUT_PROPS } from '../../constants/accountInputProps';
import { ADDRESS_INPUT_PROPS, INTEGER_INPUT_PROPS } from '../../constants/inputProps';
import { RateField } from './RateField';
import { TimeZoneField } from './TimeZoneField';
import { useTeamSettingsForm } from './useTeamSettingsForm';

export function TeamSettingsScreen() {
  const { form, submitForm } = useTeamSettingsForm();

  return (
    <FormScreen
      header={<StackHeader title="Team settings" />}
      footer={<FormFooter form={form} submitLabel="Save changes" onSubmit={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Team name"
        onNext={() => form.setFocus('defaultCommissionRate')}
        {...TEAM_NAME_INPUT_PROPS}
      />
      <RateField
        control={form.control}
        name="defaultCommissionRate"
        label="Default commission rate"
        hint="For everyone without their own rate, on past deals too."
        onNext={() => form.setFocus('dailyKnockGoal')}
      />
      <FormTextField
        control={form.control}
        name="dailyKnockGoal"
        label="Daily knock goal"
        icon="flag-outline"
        trailing={<AppText variant="secondary">per rep</AppText>}
        onNext={() => form.setFocus('postalAddress')}
        {...INTEGER_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="postalAddress"
        label="Business address"
        placeholder="Street, city, state and ZIP"
        hint="Shown at the bottom of emails to homeowners."
        {...ADDRESS_INPUT_PROPS}
      />
      <TimeZoneField control={form.control} name="timeZone" />
    </FormScreen>
  );
}
