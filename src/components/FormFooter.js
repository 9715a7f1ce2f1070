import { View } from 'react-native';
import { commonStyles } from '../styles/common';
import { Button } from './ui/Button';
import { FormError } from './ui/FormError';

/**
 * The footer of a FormScreen. It holds the error of `form`, so that a failed save is visible at any
 * scroll offset. `children` are secondary buttons.
 */
export function FormFooter({ form, submitLabel, onSubmit, children }) {
  return (
    <View style={[commonStyles.fill, commonStyles.stack]}>
      <FormError form={form} />
      <View style={commonStyles.row}>
        {children}
        <Button
          label={submitLabel}
          variant="accent"
          isLoading={form.formState.isSubmitting}
          onPress={onSubmit}
          style={commonStyles.fill}
        />
      </View>
    </View>
  );
}
