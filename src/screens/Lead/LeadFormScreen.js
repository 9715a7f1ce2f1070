import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { FormError } from '../../components/ui/FormError';
import { FormScreen } from '../../components/ui/FormScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { buildLeadFormValues, getChangedFields, getLeadFormSchema } from '../../lib/leadForm';
import { createLead, updateLead } from '../../redux/writes';
import { commonStyles } from '../../styles/common';
import { LeadFields } from './LeadFields';
import { LeadLoader } from './LeadLoader';

export function LeadFormScreen({ route }) {
  const leadId = route.params?.leadId;
  if (!leadId) return <LeadForm />;
  return <LeadLoader leadId={leadId}>{(lead) => <LeadForm lead={lead} />}</LeadLoader>;
}

function useLeadForm(lead) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  // Edits are compared with the lead as it was opened, so that a field changed elsewhere in the
  // meantime is not overwritten with its old value.
  const [openedLead] = useState(lead);
  const form = useZodForm(getLeadFormSchema(openedLead), buildLeadFormValues(openedLead));
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function addLead(values) {
    const { leadId } = await dispatch(createLead(values));
    showToast({ message: 'Lead added' });
    allowLeaving();
    navigation.replace('LeadDetail', { leadId });
  }

  async function saveChanges(values) {
    const changes = getChangedFields(openedLead, values);
    if (Object.keys(changes).length > 0) {
      await dispatch(updateLead(openedLead.id, changes));
      showToast({ message: 'Saved' });
    }
    allowLeaving();
    navigation.goBack();
  }

  return { form, submitForm: useFormSubmit(form, lead ? saveChanges : addLead) };
}

function LeadForm({ lead }) {
  const { form, submitForm } = useLeadForm(lead);

  return (
    <FormScreen
      header={<StackHeader isModal title={lead ? 'Edit lead' : 'New lead'} />}
      footer={
        <Button
          variant="accent"
          label="Save lead"
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
          style={commonStyles.fill}
        />
      }
    >
      <FormError form={form} />
      <LeadFields form={form} isNewLead={!lead} />
    </FormScreen>
  );
}
