import { randomUUID } from 'expo-crypto';
import { Fragment, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CHANNELS, MAX_STEP_COUNT } from '../../constants/sequences';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createStepValues } from '../../lib/sequenceForm';
import { DelayField } from './DelayField';
import { StepCard } from './StepCard';
import { StepMenu } from './StepMenu';

const NEW_STEP_DELAY_HOURS = 48;

export function StepList({ form }) {
  const steps = useFieldArray({ control: form.control, name: 'steps' });
  const [selection, setSelection] = useState({ stepId: steps.fields[0].stepId, isEditing: false });
  const channelSheet = useDisclosure();

  function addStep(channel) {
    const id = randomUUID();
    const step = createStepValues({ id, channel, delayHours: NEW_STEP_DELAY_HOURS });
    steps.append(step, { shouldFocus: false });
    setSelection({ stepId: id, isEditing: false });
  }

  return (
    <>
      {steps.fields.map(({ id, stepId }, index) => (
        <Fragment key={id}>
          <DelayField control={form.control} index={index} />
          <StepCard
            form={form}
            index={index}
            isSelected={stepId === selection.stepId}
            isEditing={stepId === selection.stepId && selection.isEditing}
            onEdit={() => setSelection({ stepId, isEditing: true })}
            menu={<StepMenu control={form.control} steps={steps} index={index} />}
          />
        </Fragment>
      ))}
      {steps.fields.length < MAX_STEP_COUNT ? (
        <Button icon="add" label="Add step" onPress={() => channelSheet.open()} />
      ) : (
        <AppText variant="secondaryStrong" align="center">
          A sequence holds up to {MAX_STEP_COUNT} steps.
        </AppText>
      )}
      <ActionSheet
        visible={channelSheet.visible}
        onClose={channelSheet.close}
        title="Add a step"
        actions={Object.entries(CHANNELS).map(([channel, appearance]) => ({
          ...appearance,
          onPress: () => addStep(channel),
        }))}
      />
    </>
  );
}
