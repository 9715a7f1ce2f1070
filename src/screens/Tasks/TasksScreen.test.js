import { screen } from '@testing-library/react-native';
import { freezeDate } from '../../../test/clock';
import { buildLead, buildTask } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { TasksScreen } from './TasksScreen';

const lead = buildLead();
const tasks = [
  buildTask({ title: 'Call back', leadId: lead.id, dueAt: '2027-01-07T17:00:00Z' }),
  buildTask({ title: 'Send proposal', dueAt: '2027-01-12T17:00:00Z' }),
  buildTask({ title: 'Order flyers', completedAt: '2027-01-05T17:00:00Z' }),
];

const renderTasks = (state) =>
  renderScreen(TasksScreen, { state: { leads: [lead], tasks, ...state } });

describe('TasksScreen', () => {
  freezeDate('2027-01-08T16:12');

  it('groups the open tasks by due time', async () => {
    await renderTasks();

    const headings = screen.getAllByText(/ · \d$/).map((text) => text.props.children);
    expect(headings).toEqual(['Overdue · 1', 'Upcoming · 1']);
  });

  it('queues a completion', async () => {
    const { store, user } = await renderTasks();

    await user.press(screen.getByRole('checkbox', { name: 'Call back' }));

    expect(getQueuedRequests(store)[0].body.completedAt).toBe('2027-01-08T23:12:00.000Z');
  });

  it('offers the next task for the same lead after a completion', async () => {
    const { user, getCurrentRoute } = await renderTasks();
    await user.press(screen.getByRole('checkbox', { name: 'Call back' }));

    await user.press(screen.getByRole('button', { name: 'Add next task' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'TaskForm', params: { leadId: lead.id } });
  });

  it('reopens a completed task', async () => {
    const { store, user } = await renderTasks();
    await user.press(screen.getByRole('tab', { name: 'Done' }));

    await user.press(screen.getByRole('checkbox', { name: 'Order flyers', checked: true }));

    expect(getQueuedRequests(store)[0].body.completedAt).toBeNull();
  });

  it('shows the empty state', async () => {
    await renderTasks({ tasks: [] });

    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });
});
