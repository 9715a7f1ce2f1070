import { useState } from 'react';
import { useAddDoNotKnockAddressesMutation } from '../../api/doorsApi';
import { FormSheet } from '../../components/FormSheet';
import { Banner } from '../../components/ui/Banner';
import { FormTextField } from '../../components/ui/FormTextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { addressListFormSchema } from '../../lib/doNotKnock';
import { formatCount, formatNumber } from '../../lib/formatNumber';

function describeResult({ addedCount, duplicateCount }) {
  const duplicates = duplicateCount > 0 ? ` ${formatNumber(duplicateCount)} already listed.` : '';
  return `Added ${formatCount(addedCount, 'address', 'addresses')}.${duplicates}`;
}

export function PasteListSheet({ onClose }) {
  const showToast = useToast();
  const [addAddresses] = useAddDoNotKnockAddressesMutation();
  const [partialResult, setPartialResult] = useState(null);
  const form = useZodForm(addressListFormSchema, { addresses: '', note: '' });

  const submitForm = useFormSubmit(form, async (values) => {
    const result = await addAddresses(values).unwrap();
    if (result.rejectedAddresses.length > 0) {
      form.setValue('addresses', result.rejectedAddresses.join('\n'));
      setPartialResult(result);
    } else {
      showToast({ message: describeResult(result) });
      onClose();
    }
  });

  return (
    <FormSheet
      form={form}
      icon="clipboard"
      title="Paste a list"
      subtitle="One address a line. Repeats are skipped."
      submitLabel="Add addresses"
      onSubmit={submitForm}
      onClose={onClose}
    >
      {partialResult && (
        <Banner
          icon="alert-circle-outline"
          title={describeResult(partialResult)}
          message="The lines left below need a house number and a street."
        />
      )}
      <FormTextField
        multiline
        control={form.control}
        name="addresses"
        label="Addresses"
        placeholder={'418 Juniper Ct, Gilbert\n92 W Alder St, Gilbert'}
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Reason (optional)"
        placeholder="City no-solicitation list"
      />
    </FormSheet>
  );
}
