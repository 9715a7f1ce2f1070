import { Controller, useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { FormFooter } from '../../components/FormFooter';
import { FormScreen } from '../../components/ui/FormScreen';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import { Switch } from '../../components/ui/Switch';
import { ADDRESS_INPUT_PROPS, INTEGER_INPUT_PROPS } from '../../constants/inputProps';
import { SEQUENCE_KINDS } from '../../constants/sequences';
import { selectTeam } from '../../redux/sessionSlice';
import { SendingRulesNote } from './SendingRulesNote';
import { StepList } from './StepList';
import { useSequenceForm } from './useSequenceForm';

const KIND_OPTIONS = Object.entries(SEQUENCE_KINDS).map(([value, { label }]) => ({ value, label }));

export function SequenceForm({ initialSequence }) {
  const { form, isSaved, submitForm, deleteSequence } = useSequenceForm(initialSequence);

  return (
    <FormScreen
      header={
        <StackHeader title={isSaved ? 'Edit sequence' : 'New sequence'}>
          {isSaved && (
            <IconButton icon="trash-outline" label="Delete sequence" onPress={deleteSequence} />
          )}
        </StackHeader>
      }
      footer={<FormFooter form={form} submitLabel="Save sequence" onSubmit={submitForm} />}
    >
      <NameField control={form.control} />
      <KindFields control={form.control} />
      <StepList form={form} />
      <PostalAddressField control={form.control} />
      <SendingRulesNote />
    </FormScreen>
  );
}

function NameField({ control }) {
  return (
    <FormTextField
      control={control}
      name="name"
      label="Sequence name"
      inputStyle={styles.nameInput}
      isLabelHidden
      returnKeyType="done"
      trailing={
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <Switch
              label="Active"
              isLabelVisible
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      }
    />
  );
}

function KindFields({ control }) {
  const { field: kind } = useController({ control, name: 'kind' });

  return (
    <>
      <SegmentedControl options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      {kind.value === 're_engagement' && (
        <FormTextField
          {...INTEGER_INPUT_PROPS}
          control={control}
          name="quietDays"
          label="Days without contact"
          icon="moon-outline"
          hint="Quiet leads join on their own, at most once in 30 days."
        />
      )}
    </>
  );
}

function PostalAddressField({ control }) {
  const team = useSelector(selectTeam);
  const steps = useWatch({ control, name: 'steps' });
  if (team.postalAddress || steps.every((step) => step.channel !== 'email')) {
    return null;
  }

  return (
    <FormTextField
      {...ADDRESS_INPUT_PROPS}
      control={control}
      name="postalAddress"
      label="Business address"
      icon="business-outline"
      placeholder="Street, city, state and ZIP"
      hint="US law requires it at the bottom of marketing emails."
    />
  );
}

const styles = StyleSheet.create({
  nameInput: { fontWeight: '700' },
});
