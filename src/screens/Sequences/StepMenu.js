import { useController, useWatch } from 'react-hook-form';
import { FieldArrayItemMenu } from '../../components/FieldArrayItemMenu';
import { CHANNELS } from '../../constants/sequences';

/** @param props.steps The result of `useFieldArray` for the form's steps. */
export function StepMenu({ control, steps, index }) {
  const body = useWatch({ control, name: `steps.${index}.body` });
  const { field: channel } = useController({ control, name: `steps.${index}.channel` });
  const otherChannel = channel.value === 'sms' ? 'email' : 'sms';
  const channelAction = {
    ...CHANNELS[otherChannel],
    label: `Change to ${CHANNELS[otherChannel].label.toLowerCase()}`,
    onPress: () => channel.onChange(otherChannel),
  };

  return (
    <FieldArrayItemMenu
      fieldArray={steps}
      index={index}
      itemName="step"
      isEmpty={!body}
      isRemovable={steps.fields.length > 1}
      extraActions={[channelAction]}
    />
  );
}
