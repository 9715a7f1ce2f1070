import { useRef } from 'react';
import { useHaptics } from './useHaptics';

/** Shows `error.fields` beside the form's inputs, or `error.message` if it has none of them. */
function applySubmitError(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  fieldErrors.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  // Only text inputs are certain to render their own error.
  if (!fieldErrors.some(([name]) => typeof form.getValues(name) === 'string')) {
    form.setError('root', { type: 'server', message: error.message });
  }
}

/**
 * Returns a handler that validates `form` and calls `saveValues` with the parsed values. It ignores
 * calls while one is in progress, and keeps the input when `saveValues` rejects.
 */
export function useFormSubmit(form, saveValues) {
  const haptics = useHaptics();
  const isSubmittingRef = useRef(false);

  async function saveValidValues(values) {
    try {
      await saveValues(values);
      haptics.playSuccess();
    } catch (error) {
      haptics.playError();
      applySubmitError(form, error);
    }
  }

  return async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(saveValidValues, () => haptics.playError())();
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
