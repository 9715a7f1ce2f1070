import { useNavigation } from '@react-navigation/native';
import { useCalendars } from 'expo-localization';
import { z } from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { displayNameSchema, newPasswordSchema, teamNameSchema } from '../../lib/accountValidation';
import { emailSchema } from '../../lib/validation';
import { useAuthentication } from './useAuthentication';
import { useCodeRequest } from './useCodeRequest';

const joinTeamSchema = z.object({ displayName: displayNameSchema, email: emailSchema });
const createTeamSchema = joinTeamSchema.extend({ teamName: teamNameSchema });

export function useSignUpForm({ invite, credentials }) {
  const navigation = useNavigation();
  const { signUp } = useAuthentication();
  const [{ timeZone }] = useCalendars();
  const teamDetails = invite ? { inviteToken: invite.inviteToken } : { timeZone };
  const detailsSchema = invite ? joinTeamSchema : createTeamSchema;

  const form = useZodForm(
    credentials ? detailsSchema : detailsSchema.extend({ password: newPasswordSchema }),
    { displayName: '', teamName: '', email: (invite ?? credentials)?.email ?? '', password: '' },
  );
  const submitForm = useFormSubmit(form, (values) =>
    signUp({ ...values, ...teamDetails, ...credentials }),
  );
  const codeRequest = useCodeRequest(form, detailsSchema, ({ email, ...details }) =>
    navigation.navigate('EnterCode', { email, signUpDetails: { ...details, ...teamDetails } }),
  );

  return { form, submitForm, codeRequest };
}
