import { screen } from '@testing-library/react-native';
import { buildLead, buildPage, buildTask } from '../../test/factories';
import { NETWORK_FAILURE } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';
import { LeadTasks } from './LeadTasks';

const teammateLead = buildLead({ ownerId: 'teammate-id' });

function renderTeammateTasks(response) {
  return renderScreen(() => <LeadTasks lead={teammateLead} />, {
    routes: { 'GET /tasks': () => response },
  });
}

describe('LeadTasks', () => {
  it('lists only the tasks of the lead', async () => {
    const lead = buildLead();
    const tasks = [buildTask({ title: 'Call back', leadId: lead.id }), buildTask()];

    await renderScreen(() => <LeadTasks lead={lead} />, { state: { tasks } });

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Call back');
  });

  it('applies a queued completion to a fetched task', async () => {
    const { user } = await renderTeammateTasks(buildPage([buildTask({ leadId: teammateLead.id })]));

    await user.press(await screen.findByRole('checkbox'));

    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('reports a failed request', async () => {
    await renderTeammateTasks(NETWORK_FAILURE);

    expect(await screen.findByText('Couldn’t load tasks.')).toBeOnTheScreen();
  });
});
