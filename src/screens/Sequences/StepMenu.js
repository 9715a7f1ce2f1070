import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { CHANNELS } from '../../constants/sequences';
import { SPACING } from '../../constants/theme';
import { useConfirm } from '../../hooks/useConfirm';
import { useDisclosure } from '../../hooks/useDisclosure';

/** @param props.steps The result of `useFieldArray` for the form's steps. */
export function StepMenu({ form, steps, index }) {
  const sheet = useDisclosure();
  const confirm = useConfirm();
  const { field: channel } = useController({
    control: form.control,
    name: `steps.${index}.channel`,
  });
  const otherChannel = channel.value === 'sms' ? 'email' : 'sms';
  const stepCount = steps.fields.length;

  async function removeStep() {
    const isEmpty = !form.getValues(`steps.${index}.body`);
    const confirmation = {
      title: `Remove step ${index + 1}?`,
      message: 'What you wrote in it will be lost.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (isEmpty || (await confirm(confirmation))) {
      steps.remove(index);
    }
  }

  const actions = [
    {
      ...CHANNELS[otherChannel],
      label: `Change to ${CHANNELS[otherChannel].label.toLowerCase()}`,
      onPress: () => channel.onChange(otherChannel),
    },
    index > 0 && {
      label: 'Move up',
      icon: 'arrow-up',
      onPress: () => steps.swap(index, index - 1),
    },
    index < stepCount - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => steps.swap(index, index + 1),
    },
    stepCount > 1 && {
      label: 'Remove step',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: removeStep,
    },
  ];

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`Step ${index + 1} options`}
        onPress={() => sheet.open()}
        style={styles.button}
      />
      <ActionSheet
        visible={sheet.visible}
        onClose={sheet.close}
        title={`Step ${index + 1}`}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.sm, marginVertical: -SPACING.xs },
});
