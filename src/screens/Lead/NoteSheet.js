import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/ui/FormTextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { getLeadTitle } from '../../lib/lead';
import { MAX_LONG_TEXT_LENGTH, createRequiredTextSchema } from '../../lib/validation';
import { createLeadNote } from '../../redux/writes';

const noteSchema = z.object({
  body: createRequiredTextSchema('Write a note first.', MAX_LONG_TEXT_LENGTH),
});

export function NoteSheet({ lead, onClose }) {
  const dispatch = useDispatch();
  const form = useZodForm(noteSchema, { body: '' });
  const submitForm = useFormSubmit(form, async ({ body }) => {
    await dispatch(createLeadNote(lead.id, body));
    onClose();
  });

  return (
    <FormSheet
      form={form}
      icon="document-text"
      tone="teal"
      title="Add note"
      subtitle={getLeadTitle(lead)}
      submitLabel="Save note"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="body"
        label="Note"
        placeholder="Roof, power bill, best time to come back…"
        isLabelHidden
        multiline
      />
    </FormSheet>
  );
}
