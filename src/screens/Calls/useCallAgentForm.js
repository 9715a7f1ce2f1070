import { useNavigation } from '@react-navigation/native';
import { useUpdateCallAgentMutation } from '../../api/callsApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { buildCallAgentValues, callAgentSchema } from '../../lib/callAgentForm';

export function useCallAgentForm(config) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateCallAgent] = useUpdateCallAgentMutation();
  const form = useZodForm(callAgentSchema, buildCallAgentValues(config));
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (body) => {
    await updateCallAgent(body).unwrap();
    showToast({
      message: body.enabled ? 'Saved. Your agent is answering calls.' : 'Saved. Your agent is off.',
    });
    allowLeaving();
    navigation.goBack();
  });

  const startSimulation = form.handleSubmit(({ greeting, questions, qualifyRule }) => {
    navigation.navigate('CallSimulation', { script: { greeting, questions, qualifyRule } });
  });

  return { form, submitForm, startSimulation };
}
