import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, onChangeText, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onBlur } = field;

  function handleChangeText(text) {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={registerInput}
      value={value}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
