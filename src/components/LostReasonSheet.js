import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { STAGE } from '../constants/stages';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useZodForm } from '../hooks/useZodForm';
import { joinDetails } from '../lib/formatText';
import { getLeadTitle } from '../lib/lead';
import { createTextSchema } from '../lib/validation';
import { updateLeadStage } from '../redux/writes';
import { FormSheet } from './FormSheet';
import { ChipGroup } from './ui/ChipGroup';
import { FieldMessage } from './ui/FieldMessage';
import { FormTextField } from './ui/FormTextField';

const REASON_OPTIONS = [
  'Too expensive',
  'Roof or shade',
  'Renting',
  'Credit declined',
  'Chose a competitor',
  'No response',
  'Not interested',
].map((reason) => ({ value: reason, label: reason }));

// With the longest option, the reason stays within the API's 300 characters.
const MAX_DETAIL_LENGTH = 250;

const lostReasonSchema = z
  .object({ reason: z.string(), detail: createTextSchema(MAX_DETAIL_LENGTH) })
  .refine(({ reason, detail }) => reason || detail, {
    path: ['reason'],
    message: 'Choose a reason or type your own.',
  });

export function LostReasonSheet({ lead, onSaved, onClose }) {
  const dispatch = useDispatch();
  const form = useZodForm(lostReasonSchema, { reason: '', detail: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  const submitForm = useFormSubmit(form, async ({ reason, detail }) => {
    const lostReason = [reason, detail].filter(Boolean).join(': ');
    await dispatch(updateLeadStage(lead.id, { stage: STAGE.LOST, lostReason }));
    onClose();
    onSaved();
  });

  return (
    <FormSheet
      form={form}
      icon="flag"
      tone="danger"
      title="Why was this deal lost?"
      subtitle={joinDetails([getLeadTitle(lead), 'follow-ups will stop'])}
      submitLabel="Mark lost"
      submitVariant="danger"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ChipGroup
        options={REASON_OPTIONS}
        value={field.value}
        onChange={(reason) => field.onChange(reason === field.value ? '' : reason)}
      />
      <FieldMessage error={fieldState.error?.message} />
      <FormTextField
        control={form.control}
        name="detail"
        label="Add detail (optional)"
        isLabelHidden
        returnKeyType="done"
      />
    </FormSheet>
  );
}
