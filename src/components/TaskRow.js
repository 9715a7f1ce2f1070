import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { useHaptics } from '../hooks/useHaptics';
import { describeTask, isOverdue } from '../lib/tasks';
import { selectLeadById } from '../redux/selectors';
import { updateTask } from '../redux/writes';
import { commonStyles } from '../styles/common';
import { Badge } from './ui/Badge';
import { Icon } from './ui/Icon';
import { ListRow } from './ui/ListRow';
import { Touchable } from './ui/Touchable';

export function TaskRow({ task, now, isLeadShown = true }) {
  const navigation = useNavigation();
  const lead = useSelector((state) =>
    isLeadShown && task.leadId ? selectLeadById(state, task.leadId) : undefined,
  );

  return (
    <ListRow
      leadingAction={<TaskCheckbox task={task} />}
      title={task.title}
      subtitle={describeTask(task, lead, now)}
      subtitleLineCount={3}
      hasChevron={false}
      trailing={isOverdue(task, now) ? <Badge label="Overdue" tone="danger" /> : null}
      onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
    />
  );
}

function TaskCheckbox({ task }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const runAction = useAction();
  const { playSelection } = useHaptics();
  const isDone = Boolean(task.completedAt);

  function toggleTask() {
    playSelection();
    if (isDone) {
      return runAction(() => dispatch(updateTask(task.id, { completedAt: null })));
    }
    const completedAt = new Date().toISOString();
    return runAction(() => dispatch(updateTask(task.id, { completedAt })), {
      message: 'Task done',
      actionLabel: 'Add next task',
      onAction: () => navigation.navigate('TaskForm', { leadId: task.leadId }),
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      accessibilityLabel={task.title}
      onPress={toggleTask}
      style={[commonStyles.center, styles.checkbox]}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={30}
        color={isDone ? 'success' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { height: MIN_TOUCH_SIZE, marginLeft: -SPACING.xs, width: MIN_TOUCH_SIZE },
});
