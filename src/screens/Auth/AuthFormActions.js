import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { FormError } from '../../components/ui/FormError';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';

/** The error and submit button of `form`. `children` are its secondary actions. */
export function AuthFormActions({ form, submitLabel, onSubmit, children }) {
  return (
    <View style={[commonStyles.stack, styles.actions]}>
      <FormError form={form} />
      <Button
        label={submitLabel}
        variant="accent"
        isLoading={form.formState.isSubmitting}
        onPress={onSubmit}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.xs },
});
