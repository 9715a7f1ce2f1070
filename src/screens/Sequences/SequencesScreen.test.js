import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { buildSequence, buildStep } from '../../../test/messagingFactories';
import { renderScreen } from '../../../test/renderScreen';
import { SequenceDetailScreen } from './SequenceDetailScreen';
import { SequencesScreen } from './SequencesScreen';

const REP_STATE = { member: { role: 'rep' } };

function renderSequences(sequences, state) {
  return renderScreen(SequencesScreen, {
    state,
    routes: { 'GET /sequences': buildPage(sequences), 'GET /sequences/:id': sequences[0] },
    screens: { SequenceDetail: SequenceDetailScreen },
  });
}

describe('SequencesScreen', () => {
  it('shows the type, step count, and enrolled and replied counts', async () => {
    await renderSequences([buildSequence({ enrolledCount: 42, repliedCount: 9 })]);

    const name = 'Welcome, Follow-up · 1 step, Active, 42 enrolled, 9 replied';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens the editor for a manager', async () => {
    const sequence = buildSequence();
    const { user, getCurrentRoute } = await renderSequences([sequence]);

    await user.press(await screen.findByRole('button', { name: /^Welcome/ }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'SequenceEditor',
      params: { sequenceId: sequence.id },
    });
  });

  it('shows a rep the steps without a way to save', async () => {
    const sequence = buildSequence({ steps: [buildStep({ delayHours: 48 })] });
    const { user } = await renderSequences([sequence], REP_STATE);

    await user.press(await screen.findByRole('button', { name: /^Welcome/ }));

    expect(await screen.findByText('Wait 2 days')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save sequence' })).toBeNull();
  });

  it('opens a listed sequence for a rep while offline', async () => {
    const { api, user } = await renderSequences([buildSequence()], REP_STATE);
    api.setRoute('GET /sequences/:id', NETWORK_FAILURE);

    await user.press(await screen.findByRole('button', { name: /^Welcome/ }));

    await screen.findByText('No connection.');
    expect(screen.getByText('Step 1 · Text')).toBeOnTheScreen();
  });

  it('opens a starter template as an unsaved draft', async () => {
    const { api, user, getCurrentRoute } = await renderSequences([]);

    await user.press(await screen.findByRole('button', { name: /After the knock/ }));

    expect(getCurrentRoute().params).toEqual({ starterKey: 'afterKnock' });
    expect(api.getRequests('POST /sequences')).toEqual([]);
  });

  it('offers a rep no way to create a sequence', async () => {
    await renderSequences([], REP_STATE);

    await screen.findByText('No sequences yet');

    expect(screen.queryByRole('button', { name: /New sequence|Write your own|knock/ })).toBeNull();
  });

  it('shows a notice when no gateway is connected', async () => {
    await renderSequences([], { capabilities: { telephonyConnected: false } });

    expect(await screen.findByText('Texting isn’t connected.')).toBeOnTheScreen();
  });

  it('loads the list on retry after a failure', async () => {
    const routes = { 'GET /sequences': NETWORK_FAILURE };
    const { api, user } = await renderScreen(SequencesScreen, { routes });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.setRoute('GET /sequences', buildPage([buildSequence()]));

    await user.press(retryButton);

    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });
});
