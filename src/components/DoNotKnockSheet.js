import { useDispatch } from 'react-redux';
import { ADDRESS_INPUT_PROPS } from '../constants/inputProps';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useToast } from '../hooks/useToast';
import { useZodForm } from '../hooks/useZodForm';
import { doNotKnockFormSchema } from '../lib/doNotKnock';
import { createDoNotKnockAddress } from '../redux/writes';
import { FormSheet } from './FormSheet';
import { FormTextField } from './ui/FormTextField';

/** Adds one door to the team's do-not-knock list. It is open while it is mounted. */
export function DoNotKnockSheet({ address = '', onClose }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useZodForm(doNotKnockFormSchema, { address, note: '' });
  const submitForm = useFormSubmit(form, async (values) => {
    await dispatch(createDoNotKnockAddress(values));
    showToast({ message: 'Added to the do-not-knock list' });
    onClose();
  });

  return (
    <FormSheet
      form={form}
      icon="hand-left"
      tone="danger"
      title="Do not knock"
      subtitle="Your whole team gets a warning at this door."
      submitLabel="Add to list"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        control={form.control}
        name="address"
        label="Door"
        placeholder="1426 Larkspur Dr, Gilbert"
        onNext={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Reason (optional)"
        icon="create-outline"
        placeholder="No soliciting sign"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
