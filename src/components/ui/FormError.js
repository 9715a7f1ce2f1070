import { useFormState } from 'react-hook-form';
import { Banner } from './Banner';

/** Shows the error that useFormSubmit could not attach to a field. */
export function FormError({ form, style }) {
  const { errors } = useFormState({ control: form.control });
  if (!errors.root) return null;

  return (
    <Banner
      role="alert"
      tone="danger"
      icon="alert-circle-outline"
      message={errors.root.message}
      style={style}
    />
  );
}
