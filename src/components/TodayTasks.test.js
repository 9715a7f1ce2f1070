import { screen } from '@testing-library/react-native';
import { freezeDate } from '../../test/clock';
import { buildTask } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { TodayTasks } from './TodayTasks';

describe('TodayTasks', () => {
  freezeDate('2027-01-08T16:12');

  it.each([
    ['2027-01-07T10:00', 1],
    ['2027-01-08T23:00', 1],
    ['2027-01-09T00:00', 0],
  ])('for a task due at %s lists %i', async (dueAt, expectedCount) => {
    await renderScreen(TodayTasks, { state: { tasks: [buildTask({ dueAt })] } });

    expect(screen.queryAllByRole('checkbox')).toHaveLength(expectedCount);
  });

  it('links to the full list when more than four tasks are due', async () => {
    const tasks = Array.from({ length: 6 }, () => buildTask());
    const { user, getCurrentRoute } = await renderScreen(TodayTasks, { state: { tasks } });

    await user.press(screen.getByRole('button', { name: '2 more tasks' }));

    expect(getCurrentRoute().name).toBe('Tasks');
  });
});
