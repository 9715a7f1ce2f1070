import { useFormState } from 'react-hook-form';
import { ErrorBanner } from './ErrorBanner';

/** Shows the error that useFormSubmit could not attach to a field. */
export function FormError({ form }) {
  const { errors } = useFormState({ control: form.control });
  if (!errors.root) return null;

  return <ErrorBanner message={errors.root.message} />;
}
