import { useRef } from 'react';
import { insertPlaceholder } from '../../lib/messageTemplates';

/** Tracks the cursor in a step's subject and body, so that a placeholder is inserted there. */
export function usePlaceholderInsertion(form, stepName, onEdit) {
  const cursor = useRef({ fieldName: 'body', selections: {} });

  function getInputProps(fieldName) {
    return {
      control: form.control,
      name: `${stepName}.${fieldName}`,
      onFocus() {
        cursor.current.fieldName = fieldName;
        onEdit();
      },
      onSelectionChange({ nativeEvent }) {
        cursor.current.selections[fieldName] = nativeEvent.selection;
      },
    };
  }

  function insertAtCursor(placeholder) {
    const { selections } = cursor.current;
    const hasSubject = form.getValues(`${stepName}.channel`) === 'email';
    const fieldName = hasSubject ? cursor.current.fieldName : 'body';
    const name = `${stepName}.${fieldName}`;
    const template = form.getValues(name);
    const selection = selections[fieldName] ?? { start: template.length, end: template.length };
    const updatedTemplate = insertPlaceholder(template, placeholder, selection);
    const cursorIndex = selection.end + updatedTemplate.length - template.length;
    cursor.current.selections[fieldName] = { start: cursorIndex, end: cursorIndex };
    form.setValue(name, updatedTemplate, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
    onEdit();
  }

  return { getInputProps, insertAtCursor };
}
