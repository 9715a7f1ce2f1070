import { useController } from 'react-hook-form';
import { CalendarRecordLoader } from '../../components/CalendarRecordLoader';
import { DateTimeField } from '../../components/DateTimeField';
import { FormFooter } from '../../components/FormFooter';
import { LeadField } from '../../components/LeadField';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FormScreen } from '../../components/ui/FormScreen';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { StackHeader } from '../../components/ui/StackHeader';
import { WRAPPING_INPUT_PROPS } from '../../constants/inputProps';
import { useTaskForm } from './useTaskForm';

const TITLE_SUGGESTIONS = ['Call back', 'Send proposal', 'Get power bill', 'Knock again'].map(
  (title) => ({ value: title, label: title }),
);

export function TaskFormScreen({ route }) {
  const { taskId, leadId } = route.params ?? {};
  return (
    <CalendarRecordLoader
      collection="tasks"
      id={taskId}
      header={<StackHeader isModal title="Task" />}
    >
      {(task) => <TaskForm task={task} leadId={leadId} />}
    </CalendarRecordLoader>
  );
}

function TaskForm({ task, leadId }) {
  const { form, submitForm, confirmDeletion } = useTaskForm({ task, leadId });
  const { control } = form;
  const { field: titleField } = useController({ control, name: 'title' });
  const { field: dueAtField } = useController({ control, name: 'dueAt' });

  return (
    <FormScreen
      header={
        <StackHeader isModal title={task ? 'Task' : 'New task'}>
          {task && (
            <IconButton icon="trash-outline" label="Delete task" onPress={confirmDeletion} />
          )}
        </StackHeader>
      }
      footer={<FormFooter form={form} submitLabel="Save task" onSubmit={submitForm} />}
    >
      <LeadField control={control} isOptional isFixed={Boolean(task)} />
      <FormTextField
        {...WRAPPING_INPUT_PROPS}
        control={control}
        name="title"
        label="What needs doing?"
        placeholder="Type it, or pick one below"
        hint={task?.note}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {!task && (
        <ChipGroup
          isScrollable
          options={TITLE_SUGGESTIONS}
          value={titleField.value}
          onChange={titleField.onChange}
        />
      )}
      <DateTimeField label="Due" value={dueAtField.value} onChange={dueAtField.onChange} />
    </FormScreen>
  );
}
