import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  useCreateSequenceMutation,
  useDeleteSequenceMutation,
  useLazyGetAudienceQuery,
  useUpdateSequenceMutation,
} from '../../api/sequencesApi';
import { useUpdateTeamMutation } from '../../api/teamApi';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { formatCount } from '../../lib/formatNumber';
import { createSequenceValues, sequenceFormSchema } from '../../lib/sequenceForm';
import { describeAudience } from '../../lib/sequences';

/** @param initialSequence A saved sequence, or a draft without an `id`. */
export function useSequenceForm(initialSequence) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAction();
  const showToast = useToast();
  const [getAudience] = useLazyGetAudienceQuery();
  const [createSequence] = useCreateSequenceMutation();
  const [updateSequence] = useUpdateSequenceMutation();
  const [requestDeletion] = useDeleteSequenceMutation();
  const [updateTeam] = useUpdateTeamMutation();

  const isSaved = Boolean(initialSequence.id);
  // The id outlives a failed attempt, so that a retry after a lost response creates no duplicate.
  const [id] = useState(() => initialSequence.id ?? randomUUID());
  const [defaultValues] = useState(() => createSequenceValues(initialSequence, randomUUID));
  const form = useZodForm(sequenceFormSchema, defaultValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  async function confirmAudience(quietDays) {
    const audience = await getAudience(quietDays).unwrap();
    return confirm({
      title: `This will reach ${formatCount(audience.reachableCount, 'lead')} now`,
      message: describeAudience(audience, quietDays),
      confirmLabel: 'Save and start',
    });
  }

  const submitForm = useFormSubmit(form, async ({ postalAddress, ...sequence }) => {
    const enrollsAutomatically = sequence.kind === 're_engagement' && sequence.active;
    if (enrollsAutomatically && !(await confirmAudience(sequence.quietDays))) {
      return;
    }
    if (postalAddress) {
      await updateTeam({ postalAddress }).unwrap();
    }
    const saveSequence = isSaved ? updateSequence : createSequence;
    await saveSequence({ id, ...sequence }).unwrap();
    showToast({ message: 'Sequence saved' });
    closeEditor();
  });

  async function deleteSequence() {
    const isConfirmed = await confirm({
      title: `Delete “${initialSequence.name}”?`,
      message: 'It stops for every lead in it. Messages already sent stay on their timelines.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => requestDeletion(id).unwrap(), 'Sequence deleted'))) {
      closeEditor();
    }
  }

  return { form, isSaved, submitForm, deleteSequence };
}
