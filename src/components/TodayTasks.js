import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { formatCount } from '../lib/formatNumber';
import { isDueByEndOfDay, listCurrentTasks } from '../lib/tasks';
import { selectTasks } from '../redux/selectors';
import { TaskRow } from './TaskRow';
import { ListGroup } from './ui/ListGroup';
import { ListRow } from './ui/ListRow';
import { SectionHeader } from './ui/SectionHeader';

const MAX_VISIBLE_TASKS = 4;

export function TodayTasks() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const tasks = useSelector(selectTasks);
  const dueTasks = listCurrentTasks(tasks, now).filter((task) => isDueByEndOfDay(task, now));
  const hiddenCount = dueTasks.length - MAX_VISIBLE_TASKS;
  const openTasks = () => navigation.navigate('Tasks');

  return (
    <>
      <SectionHeader
        title="Tasks due"
        actionLabel="Add task"
        onAction={() => navigation.navigate('TaskForm')}
      />
      <ListGroup>
        {dueTasks.slice(0, MAX_VISIBLE_TASKS).map((task) => (
          <TaskRow key={task.id} task={task} now={now} />
        ))}
        {hiddenCount > 0 && (
          <ListRow icon="list" title={formatCount(hiddenCount, 'more task')} onPress={openTasks} />
        )}
        {dueTasks.length === 0 && (
          <ListRow
            icon="checkmark-done"
            tone="teal"
            title="You’re all caught up"
            subtitle="Nothing is due today"
            onPress={openTasks}
          />
        )}
      </ListGroup>
    </>
  );
}
