import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FormTextField } from '../../components/ui/FormTextField';
import { Sheet } from '../../components/ui/Sheet';
import { Touchable } from '../../components/ui/Touchable';
import { INTEGER_INPUT_PROPS } from '../../constants/inputProps';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { delayFormSchema } from '../../lib/sequenceForm';
import { describeDelay, formatDelay } from '../../lib/sequences';
import { DelayBadge } from './DelayBadge';

const DELAY_OPTIONS = [0, 1, 4, 24, 48, 72, 168, 336].map((value) => ({
  value,
  label: formatDelay(value),
}));

export function DelayField({ control, index }) {
  const { field } = useController({ control, name: `steps.${index}.delayHours` });
  const sheet = useDisclosure();

  function changeDelay(delayHours) {
    field.onChange(delayHours);
    sheet.close();
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`Step ${index + 1} timing: ${describeDelay(field.value)}`}
        onPress={() => sheet.open()}
        style={styles.button}
      >
        <DelayBadge delayHours={field.value} tone="primary" />
      </Touchable>
      <Sheet
        visible={sheet.visible}
        onClose={sheet.close}
        title={`When to send step ${index + 1}`}
        subtitle={index === 0 ? 'Counted from when a lead joins.' : `Counted from step ${index}.`}
      >
        <ChipGroup options={DELAY_OPTIONS} value={field.value} onChange={changeDelay} />
        <CustomDelayForm delayHours={field.value} onSubmit={changeDelay} />
      </Sheet>
    </>
  );
}

function CustomDelayForm({ delayHours, onSubmit }) {
  const form = useZodForm(delayFormSchema, { delayHours: String(delayHours) });
  const submitForm = useFormSubmit(form, (values) => onSubmit(values.delayHours));

  return (
    <>
      <FormTextField
        {...INTEGER_INPUT_PROPS}
        control={form.control}
        name="delayHours"
        label="Hours to wait"
        icon="time-outline"
        onSubmitEditing={submitForm}
      />
      <Button label="Set wait" onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.sm, justifyContent: 'center' },
});
