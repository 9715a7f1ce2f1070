import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { renderScreen } from '../../test/renderScreen';
import { Button } from '../components/ui/Button';
import { FormError } from '../components/ui/FormError';
import { FormTextField } from '../components/ui/FormTextField';
import { emailSchema } from '../lib/validation';
import { useFormSubmit } from './useFormSubmit';
import { useZodForm } from './useZodForm';

function EmailForm({ saveValues }) {
  const form = useZodForm(z.object({ email: emailSchema }), { email: ' Dana@Example.com' });
  const submitForm = useFormSubmit(form, saveValues);
  return (
    <>
      <FormTextField control={form.control} name="email" label="Email" />
      <FormError form={form} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

async function renderForm(saveValues) {
  const { user } = await renderScreen(() => <EmailForm saveValues={saveValues} />);
  return { pressSave: () => user.press(screen.getByRole('button', { name: 'Save' })) };
}

it('saves the parsed values once while a submission is in progress', async () => {
  const saveValues = jest.fn(() => new Promise(jest.fn()));
  const { pressSave } = await renderForm(saveValues);

  await pressSave();
  await pressSave();

  expect(saveValues.mock.calls).toEqual([[{ email: 'dana@example.com' }]]);
});

it.each([
  [{ email: 'That email is taken.' }, 'That email is taken.'],
  [{ timeZone: 'Unknown time zone.' }, 'Nothing was saved.'],
  [undefined, 'Nothing was saved.'],
])('shows the error for fields %j and keeps the input', async (fields, expectedMessage) => {
  const { pressSave } = await renderForm(() =>
    Promise.reject({ message: 'Nothing was saved.', fields }),
  );

  await pressSave();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('Dana@Example.com');
});

it('clears the error when a retry succeeds', async () => {
  const { pressSave } = await renderForm(jest.fn().mockRejectedValueOnce(new Error('Failed')));

  await pressSave();
  await pressSave();

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
