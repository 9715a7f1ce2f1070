import { StyleSheet } from 'react-native';
import { FormFooter } from '../../components/FormFooter';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { FormTextField } from '../../components/ui/FormTextField';
import { CONTROL_HEIGHT } from '../../constants/theme';
import { AgentLineCard } from './AgentLineCard';
import { BookingRules } from './BookingRules';
import { QuestionList } from './QuestionList';
import { useCallAgentForm } from './useCallAgentForm';

export function CallAgentForm({ header, config }) {
  const { form, submitForm, startSimulation } = useCallAgentForm(config);

  return (
    <FormScreen
      header={header}
      footer={
        <FormFooter form={form} submitLabel="Save" onSubmit={submitForm}>
          <Button label="Test your agent" onPress={startSimulation} />
        </FormFooter>
      }
    >
      <AgentLineCard control={form.control} />
      <FormTextField
        control={form.control}
        name="greeting"
        label="Greeting"
        hint="The agent then says that it’s automated and that the call is transcribed."
        multiline
        inputStyle={styles.greetingInput}
      />
      <QuestionList control={form.control} />
      <BookingRules />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  greetingInput: { minHeight: CONTROL_HEIGHT },
});
