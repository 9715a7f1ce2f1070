import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SectionedList } from '../../components/SectionedList';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { TaskRow } from '../../components/TaskRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { groupOpenTasks, listCompletedTasks } from '../../lib/tasks';
import { selectAreRecordsLoaded, selectTasks } from '../../redux/selectors';

const FILTER_OPTIONS = [
  { value: 'open', label: 'To do' },
  { value: 'done', label: 'Done' },
];

const EMPTY_STATES = {
  open: {
    icon: 'checkmark-done',
    title: 'You’re all caught up',
    message: 'Add a task for a callback, a proposal or a door to try again.',
  },
  done: {
    icon: 'checkbox',
    title: 'Nothing done yet',
    message: 'Tasks that you check off show up here.',
  },
};

export function TasksScreen({ navigation }) {
  const now = useCurrentTime();
  const tasks = useSelector(selectTasks);
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);
  const [filter, setFilter] = useState('open');

  const sections =
    filter === 'open'
      ? groupOpenTasks(tasks, now)
      : [{ title: 'Done', items: listCompletedTasks(tasks) }];

  const renderTask = (task) => (
    <ListGroup>
      <TaskRow task={task} now={now} />
    </ListGroup>
  );

  return (
    <Screen
      header={<StackHeader title="Tasks" />}
      floatingAction={
        <FloatingButton
          icon="add"
          label="Add task"
          onPress={() => navigation.navigate('TaskForm')}
        />
      }
    >
      <SectionedList
        hasFloatingAction
        isLoading={!areRecordsLoaded}
        sections={sections}
        renderItem={renderTask}
        emptyState={<EmptyState {...EMPTY_STATES[filter]} />}
        header={
          <>
            <SyncStatusBanner />
            <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          </>
        }
      />
    </Screen>
  );
}
