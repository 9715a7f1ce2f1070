import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { DECIMAL_INPUT_PROPS } from '../constants/inputProps';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useZodForm } from '../hooks/useZodForm';
import { joinDetails } from '../lib/formatText';
import { getLeadTitle } from '../lib/lead';
import { dealValueSchema } from '../lib/validation';
import { updateLead } from '../redux/writes';
import { FormSheet } from './FormSheet';
import { FormTextField } from './ui/FormTextField';

const formSchema = z.object({
  dealValue: dealValueSchema.refine((dealValue) => dealValue !== null, 'Enter the deal value.'),
});

export function DealValueSheet({ lead, onClose }) {
  const dispatch = useDispatch();
  const form = useZodForm(formSchema, { dealValue: '' });
  const submitForm = useFormSubmit(form, async (changes) => {
    await dispatch(updateLead(lead.id, changes));
    onClose();
  });

  return (
    <FormSheet
      form={form}
      icon="ribbon"
      tone="success"
      title="What is this deal worth?"
      subtitle={joinDetails([getLeadTitle(lead), 'needed for the commission'])}
      submitLabel="Save value"
      cancelLabel="Add later"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="dealValue"
        label="Deal value"
        icon="cash-outline"
        placeholder="$30,000"
        {...DECIMAL_INPUT_PROPS}
      />
    </FormSheet>
  );
}
