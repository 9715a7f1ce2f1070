import { useSendCodeMutation } from '../../api/authApi';

/**
 * Replaces the password of `form` with an emailed code. `requestCode` validates only the fields of
 * `schema`, sends the code, and passes the parsed values to `onSent`.
 */
export function useCodeRequest(form, schema, onSent) {
  const [sendCode, { isLoading: isSending }] = useSendCodeMutation();

  async function requestCode() {
    form.clearErrors();
    if (!(await form.trigger(Object.keys(schema.shape), { shouldFocus: true }))) return;

    const values = schema.parse(form.getValues());
    const { error } = await sendCode(values.email);
    if (error) {
      form.setError('root', { type: 'server', message: error.message });
    } else {
      onSent(values);
    }
  }

  return { requestCode, isSending };
}
