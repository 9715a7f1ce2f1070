import { randomUUID } from 'expo-crypto';
import { useCreateEnrollmentMutation, useStopEnrollmentMutation } from '../api/sequencesApi';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

export function useEnrollmentActions(leadId, activeEnrollment) {
  const confirm = useConfirm();
  const runAction = useAction();
  const [createEnrollment] = useCreateEnrollmentMutation();
  const [stopEnrollment] = useStopEnrollmentMutation();

  function confirmReplacement(sequence) {
    return confirm({
      title: `Switch to “${sequence.name}”?`,
      message: `A lead follows one sequence at a time, so “${activeEnrollment.sequenceName}” will stop.`,
      confirmLabel: 'Switch',
    });
  }

  async function startSequence(sequence) {
    if (activeEnrollment && !(await confirmReplacement(sequence))) {
      return;
    }
    const enrollment = { id: randomUUID(), leadId, sequenceId: sequence.id };
    await runAction(() => createEnrollment(enrollment).unwrap(), 'Sequence started');
  }

  async function stopSequence() {
    const isConfirmed = await confirm({
      title: `Stop “${activeEnrollment.sequenceName}”?`,
      message: 'Its remaining steps won’t go to this lead.',
      confirmLabel: 'Stop sequence',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => stopEnrollment(activeEnrollment.id).unwrap(), 'Sequence stopped');
    }
  }

  return { startSequence, stopSequence };
}
