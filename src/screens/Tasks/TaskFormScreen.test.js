import { screen } from '@testing-library/react-native';
import { freezeDate } from '../../../test/clock';
import { buildLead, buildTask } from '../../../test/factories';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { TaskFormScreen } from './TaskFormScreen';

const lead = buildLead();
const task = buildTask({ title: 'Send proposal', leadId: lead.id, dueAt: '2027-01-08T17:00:00Z' });

const renderForm = (params) =>
  renderScreen(TaskFormScreen, { params, state: { leads: [lead], tasks: [task] } });

describe('TaskFormScreen', () => {
  freezeDate('2027-01-08T16:12');

  it('queues a task for the given lead without typing', async () => {
    const { store, user } = await renderForm({ leadId: lead.id });
    await pressButtons(user, 'Call back', 'Tomorrow');

    await pressButtons(user, 'Save task');

    const body = { leadId: lead.id, title: 'Call back', dueAt: '2027-01-10T03:00:00.000Z' };
    expect(getQueuedRequests(store)).toMatchObject([{ url: '/tasks', body }]);
  });

  it('sends the time at which the task was saved', async () => {
    const { store, user } = await renderForm();

    await pressButtons(user, 'Call back', 'Save task');

    expect(getQueuedRequests(store)[0].body.createdAt).toBe(new Date().toISOString());
  });

  it('requires a title', async () => {
    const { user } = await renderForm();

    await pressButtons(user, 'Save task');

    expect(screen.getByText('Say what needs doing.')).toBeOnTheScreen();
  });

  it('sends only the changed fields of an existing task', async () => {
    const { store, user } = await renderForm({ taskId: task.id });
    await pressButtons(user, 'Jan 15');

    await pressButtons(user, 'Save task');

    expect(getQueuedRequests(store)[0].body).toEqual({
      dueAt: '2027-01-15T17:00:00.000Z',
      updatedAt: expect.any(String),
    });
  });

  it('queues nothing for an unchanged task', async () => {
    const { store, user } = await renderForm({ taskId: task.id });

    await pressButtons(user, 'Save task');

    expect(getQueuedRequests(store)).toEqual([]);
  });

  it('deletes a task after confirmation', async () => {
    const { store, user, getCurrentRoute } = await renderForm({ taskId: task.id });
    await pressButtons(user, 'Delete task');

    await pressButtons(user, 'Delete');

    expect(getQueuedRequests(store)).toMatchObject([
      { method: 'DELETE', url: `/tasks/${task.id}` },
    ]);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('calls the lead of an existing task', async () => {
    const { services, user } = await renderForm({ taskId: task.id });

    await pressButtons(user, 'Call');

    expect(services.externalApps.openDialer).toHaveBeenCalledWith(lead.phone);
  });

  it('fetches a task that is not on the device', async () => {
    await renderScreen(TaskFormScreen, {
      params: { taskId: task.id },
      routes: { 'GET /tasks/:id': task },
    });

    expect(await screen.findByDisplayValue('Send proposal')).toBeOnTheScreen();
  });
});
