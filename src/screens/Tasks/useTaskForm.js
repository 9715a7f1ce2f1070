import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { formatInlineDayAndTime } from '../../lib/formatDate';
import { suggestDueTime } from '../../lib/tasks';
import { MAX_SHORT_TEXT_LENGTH, createRequiredTextSchema } from '../../lib/validation';
import { selectMember } from '../../redux/sessionSlice';
import { createTask, deleteTask, updateTask } from '../../redux/writes';

const taskSchema = z.object({
  title: createRequiredTextSchema('Say what needs doing.', MAX_SHORT_TEXT_LENGTH),
  leadId: z.string().nullable(),
  dueAt: z.date().transform((dueAt) => dueAt.toISOString()),
});

/** Edits `task`, or creates one, optionally for `leadId`. */
export function useTaskForm({ task, leadId = null }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAction();
  const showToast = useToast();
  const member = useSelector(selectMember);
  const [defaultValues] = useState(() =>
    task
      ? { title: task.title, leadId: task.leadId, dueAt: new Date(task.dueAt) }
      : { title: '', leadId, dueAt: suggestDueTime(member, Date.now()) },
  );
  const form = useZodForm(taskSchema, defaultValues);
  const { dirtyFields, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = useFormSubmit(form, async (values) => {
    // An unchanged field is not sent, so that it cannot overwrite another device's edit.
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name]),
    );
    if (!task || isDirty) {
      await dispatch(task ? updateTask(task.id, changes) : createTask(values));
      showToast({ message: `Task due ${formatInlineDayAndTime(values.dueAt)}` });
    }
    closeForm();
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this task?',
      message: task.title,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => dispatch(deleteTask(task.id)), 'Task deleted'))) {
      closeForm();
    }
  }

  return { form, submitForm, confirmDeletion };
}
