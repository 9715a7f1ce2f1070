import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { FormFooter } from '../../components/FormFooter';
import { LeadLoader } from '../../components/LeadLoader';
import { FormScreen } from '../../components/ui/FormScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { buildLeadFormValues, getChangedFields, getLeadFormSchema } from '../../lib/leadForm';
import { createLead, updateLead } from '../../redux/writes';
import { LeadFields } from './LeadFields';

/** A new lead opens after saving, unless `returnRouteName` names the form that asked for it. */
export function LeadFormScreen({ route }) {
  const { leadId, returnRouteName } = route.params ?? {};
  if (!leadId) return <LeadForm returnRouteName={returnRouteName} />;
  return <LeadLoader leadId={leadId}>{(lead) => <LeadForm lead={lead} />}</LeadLoader>;
}

function useLeadForm(lead, returnRouteName) {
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
    if (returnRouteName) {
      navigation.popTo(returnRouteName, { addedLeadId: leadId }, { merge: true });
    } else {
      navigation.replace('LeadDetail', { leadId });
    }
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

function LeadForm({ lead, returnRouteName }) {
  const { form, submitForm } = useLeadForm(lead, returnRouteName);

  return (
    <FormScreen
      header={<StackHeader isModal title={lead ? 'Edit lead' : 'New lead'} />}
      footer={<FormFooter form={form} submitLabel="Save lead" onSubmit={submitForm} />}
    >
      <LeadFields form={form} isNewLead={!lead} />
    </FormScreen>
  );
}
