import { useSelector } from 'react-redux';
import { z } from 'zod';
import { useUpdateMemberMutation } from '../../api/teamApi';
import { FormSheet } from '../../components/FormSheet';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { formatRate, formatRateInput, optionalRateSchema } from '../../lib/commissionRate';
import { selectTeam } from '../../redux/sessionSlice';
import { RateField } from './RateField';

const memberRateSchema = z.object({ commissionRate: optionalRateSchema });

export function MemberRateSheet({ member, onClose }) {
  const showToast = useToast();
  const { defaultCommissionRate } = useSelector(selectTeam);
  const [updateMember] = useUpdateMemberMutation();
  const form = useZodForm(memberRateSchema, {
    commissionRate: formatRateInput(member.commissionRate),
  });
  const submitForm = useFormSubmit(form, async ({ commissionRate }) => {
    await updateMember({ id: member.id, commissionRate }).unwrap();
    showToast({ message: 'Rate saved' });
    onClose();
  });

  return (
    <FormSheet
      icon="cash"
      tone="success"
      title={member.displayName}
      subtitle="The rate also applies to deals already signed"
      form={form}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <RateField
        control={form.control}
        name="commissionRate"
        label="Commission rate"
        placeholder="Team default"
        hint={`Leave it empty to use the team’s ${formatRate(defaultCommissionRate)}.`}
        autoFocus
      />
    </FormSheet>
  );
}
