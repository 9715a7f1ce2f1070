import { useNavigation } from '@react-navigation/native';
import { useCalendarRecords } from '../hooks/useCalendarRecords';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { listCurrentTasks } from '../lib/tasks';
import { TaskRow } from './TaskRow';
import { Banner } from './ui/Banner';
import { ListGroup } from './ui/ListGroup';
import { ListRow } from './ui/ListRow';
import { SectionHeader } from './ui/SectionHeader';
import { SkeletonList } from './ui/SkeletonList';

export function LeadTasks({ lead }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const params = { leadId: lead.id };
  const { records, isLoading, error, refetch } = useCalendarRecords('tasks', lead.ownerId, params);
  const tasks = listCurrentTasks(
    records.filter((task) => task.leadId === lead.id),
    now,
  );
  const addTask = () => navigation.navigate('TaskForm', params);

  if (isLoading) {
    return <SkeletonList rowCount={1} />;
  }
  return (
    <>
      {error && (
        <Banner
          icon="checkbox-outline"
          message="Couldn’t load tasks."
          actionLabel="Retry"
          onAction={refetch}
        />
      )}
      {tasks.length > 0 && (
        <SectionHeader title="Tasks" actionLabel="Add task" onAction={addTask} />
      )}
      <ListGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} now={now} isLeadShown={false} />
        ))}
        {tasks.length === 0 && (
          <ListRow
            icon="checkbox"
            tone="teal"
            title="Add task"
            subtitle="Plan the next step"
            onPress={addTask}
          />
        )}
      </ListGroup>
    </>
  );
}
