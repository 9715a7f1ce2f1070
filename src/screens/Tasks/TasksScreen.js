import { useState } from 'react';
import { useSelector } from 'react-redux';
import { OfflineBanner } from '../../components/OfflineBanner';
import { TaskRow } from '../../components/TaskRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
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

  const renderItem = ({ item }) =>
    item.heading ? (
      <SectionHeader title={item.heading} />
    ) : (
      <ListGroup>
        <TaskRow task={item} now={now} />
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
      <PagedList
        hasFloatingAction
        isLoading={!areRecordsLoaded}
        items={filter === 'open' ? listOpenItems(tasks, now) : listCompletedTasks(tasks)}
        getItemType={(item) => (item.heading ? 'heading' : 'task')}
        renderItem={renderItem}
        emptyState={<EmptyState {...EMPTY_STATES[filter]} />}
        header={
          <>
            <OfflineBanner />
            <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          </>
        }
      />
    </Screen>
  );
}

function listOpenItems(tasks, now) {
  return groupOpenTasks(tasks, now).flatMap((section) => [
    { id: section.title, heading: `${section.title} · ${section.tasks.length}` },
    ...section.tasks,
  ]);
}
