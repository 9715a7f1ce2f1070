import { z } from 'zod';
import { useVerifyEmailMutation } from '../api/accountApi';
import { useAccountFormSubmit } from '../hooks/useAccountFormSubmit';
import { useZodForm } from '../hooks/useZodForm';
import { codeSchema } from '../lib/accountValidation';
import { CodeField } from './CodeField';
import { FormSheet } from './FormSheet';

const verificationSchema = z.object({ code: codeSchema });

export function VerifyEmailSheet({ email, onClose }) {
  const [verifyEmail] = useVerifyEmailMutation();
  const form = useZodForm(verificationSchema, { code: '' });
  const submitForm = useAccountFormSubmit(form, verifyEmail, 'Email verified', onClose);

  return (
    <FormSheet
      icon="mail"
      title="Check your email"
      subtitle={`We sent a code to ${email}`}
      form={form}
      submitLabel="Verify email"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <CodeField form={form} email={email} onComplete={submitForm} />
    </FormSheet>
  );
}
