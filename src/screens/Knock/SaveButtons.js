import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { INTEREST } from '../../constants/interests';
import { commonStyles } from '../../styles/common';
import { useKnockActions } from './useKnockActions';

/** `capture` is the result of useKnockCapture. */
export function SaveButtons({ capture }) {
  const { control } = capture.form;
  const actions = useKnockActions(capture);
  const hasNextDoor = capture.sequence.nextAddress !== null;
  const isInterested = useWatch({ control, name: 'interest' }) === INTEREST.INTERESTED;
  const { isSubmitting } = useFormState({ control });
  const primaryProps = { variant: 'accent', disabled: isSubmitting, style: commonStyles.fill };

  if (!isInterested && !hasNextDoor) {
    return <Button {...primaryProps} label="Save" onPress={actions.saveAndClose} />;
  }
  const primaryAction = isInterested
    ? { label: 'Book appointment', icon: 'calendar', onPress: actions.saveAndBook }
    : { label: 'Save & next door', icon: 'walk', onPress: actions.saveAndContinue };
  return (
    <>
      <Button label="Save" disabled={isSubmitting} onPress={actions.saveAndClose} />
      <Button {...primaryProps} {...primaryAction} />
    </>
  );
}
