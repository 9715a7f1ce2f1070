import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { useUpdateTeamMutation } from '../../api/teamApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { teamNameSchema } from '../../lib/accountValidation';
import { formatRateInput, rateSchema } from '../../lib/commissionRate';
import { createIntegerSchema, MAX_SHORT_TEXT_LENGTH, createTextSchema } from '../../lib/validation';
import { selectTeam, sessionUpdated } from '../../redux/sessionSlice';

const teamSettingsSchema = z.object({
  name: teamNameSchema,
  defaultCommissionRate: rateSchema,
  dailyKnockGoal: createIntegerSchema(1, 1000, 'Enter a goal from 1 to 1,000.'),
  postalAddress: createTextSchema(MAX_SHORT_TEXT_LENGTH),
  timeZone: z.string(),
});

export function useTeamSettingsForm() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const team = useSelector(selectTeam);
  const [updateTeam] = useUpdateTeamMutation();
  const form = useZodForm(teamSettingsSchema, {
    name: team.name,
    defaultCommissionRate: formatRateInput(team.defaultCommissionRate),
    dailyKnockGoal: String(team.dailyKnockGoal),
    postalAddress: team.postalAddress ?? '',
    timeZone: team.timeZone,
  });
  const { dirtyFields, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name]),
    );
    dispatch(sessionUpdated({ team: await updateTeam(changes).unwrap() }));
    showToast({ message: 'Team settings saved' });
    allowLeaving();
    navigation.goBack();
  });

  return { form, submitForm };
}
