import { commonStyles } from '../styles/common';
import { Button } from './ui/Button';
import { FormError } from './ui/FormError';
import { Sheet } from './ui/Sheet';

/** A sheet around the fields of `form`. It is open while mounted, so each opening has a new form. */
export function FormSheet({
  form,
  submitLabel = 'Save',
  submitVariant = 'accent',
  cancelLabel = 'Cancel',
  onSubmit,
  onClose,
  children,
  ...headerProps
}) {
  const { isDirty, isSubmitting } = form.formState;
  const footer = (
    <>
      <Button label={cancelLabel} variant="outline" onPress={onClose} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isLoading={isSubmitting}
        onPress={onSubmit}
        style={commonStyles.fill}
      />
    </>
  );

  return (
    <Sheet visible hasUnsavedChanges={isDirty} footer={footer} onClose={onClose} {...headerProps}>
      {children}
      <FormError form={form} />
    </Sheet>
  );
}
