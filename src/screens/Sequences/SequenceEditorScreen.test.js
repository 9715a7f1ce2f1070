import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTeam } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { buildSequence, buildStep } from '../../../test/messagingFactories';
import { renderScreen } from '../../../test/renderScreen';
import { STARTER_SEQUENCES } from '../../constants/starterSequences';
import { SequenceEditorScreen } from './SequenceEditorScreen';

const EMAIL_STEP = buildStep({ channel: 'email', subject: 'Hello', body: 'Your quote' });

async function renderEditor(overrides, params = { sequenceId: 'sequence-1' }) {
  const sequence = buildSequence(overrides);
  const view = await renderScreen(SequenceEditorScreen, {
    params,
    routes: {
      'GET /sequences/:id': sequence,
      'POST /sequences': sequence,
      'PATCH /sequences/:id': sequence,
      'DELETE /sequences/:id': undefined,
      'GET /re-engagement/audience': { leadCount: 40, reachableCount: 37 },
      'PATCH /team': ({ body }) => buildTeam(body),
    },
  });
  await screen.findByLabelText('Sequence name');

  async function saveSequence(route = 'PATCH /sequences/:id') {
    await pressButtons(view.user, 'Save sequence');
    await screen.findByText('Sequence saved');
    return view.api.getRequests(route)[0].body;
  }

  return { ...view, saveSequence };
}

describe('SequenceEditorScreen', () => {
  it('creates a sequence from a blank form', async () => {
    const { user, saveSequence } = await renderEditor({}, {});
    await user.paste(screen.getByLabelText('Sequence name'), 'Welcome');
    await user.paste(screen.getByLabelText('Step 1 message'), 'It’s {repName}');

    expect(await saveSequence('POST /sequences')).toMatchObject({
      name: 'Welcome',
      kind: 'follow_up',
      active: true,
      steps: [{ channel: 'sms', delayHours: 0, body: "It's {repName}" }],
    });
  });

  it('saves a starter template', async () => {
    const { saveSequence } = await renderEditor({}, { starterKey: 'afterKnock' });

    const { steps } = await saveSequence('POST /sequences');

    expect(steps).toMatchObject(STARTER_SEQUENCES.afterKnock.steps);
  });

  it('names an unknown placeholder beside its step', async () => {
    const { user } = await renderEditor({ steps: [buildStep({ body: 'Hi {city}' })] });

    await pressButtons(user, 'Save sequence');

    expect(await screen.findByText(/^\{city\} can’t be filled in/)).toBeOnTheScreen();
  });

  it('inserts a placeholder at the cursor', async () => {
    const { user } = await renderEditor({ steps: [buildStep({ body: 'Hi, welcome' })] });
    await pressButtons(user, /^Edit step 1/);
    const input = screen.getByLabelText('Step 1 message');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });

    await pressButtons(user, '+ First name');

    expect(input).toHaveDisplayValue('Hi {firstName}, welcome');
  });

  it('inserts a placeholder into the body once an email becomes a text', async () => {
    const { user } = await renderEditor({ steps: [EMAIL_STEP] });
    await pressButtons(user, /^Edit step 1/);
    fireEvent(screen.getByLabelText('Step 1 subject'), 'focus');

    await pressButtons(user, 'Step 1 options', 'Change to text', '+ First name');

    expect(screen.getByLabelText('Step 1 message')).toHaveDisplayValue('Your quote {firstName}');
  });

  it('shows the segment count of a text', async () => {
    await renderEditor({ steps: [buildStep({ body: 'a'.repeat(161) })] });

    expect(screen.getByText('2 texts · 161 characters')).toBeOnTheScreen();
  });

  it('previews a text with a name and the opt-out notice', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Preview');

    expect(screen.getByText('Hi Jordan Mesa Solar: Reply STOP to opt out.')).toBeOnTheScreen();
  });

  it('retains step ids when a step moves', async () => {
    const textStep = buildStep();
    const { user, saveSequence } = await renderEditor({ steps: [textStep, EMAIL_STEP] });

    await pressButtons(user, 'Step 2 options', 'Move up');

    expect((await saveSequence()).steps).toMatchObject([
      { id: EMAIL_STEP.id },
      { id: textStep.id },
    ]);
  });

  it.each([1, 2])('removes step %i after confirmation', async (stepOrder) => {
    const steps = [buildStep(), EMAIL_STEP];
    const { user, saveSequence } = await renderEditor({ steps });

    await pressButtons(user, `Step ${stepOrder} options`, 'Remove step', 'Remove');

    expect((await saveSequence()).steps).toMatchObject([{ id: steps[2 - stepOrder].id }]);
  });

  it('stops offering new steps at ten', async () => {
    const { user } = await renderEditor({ steps: Array.from({ length: 9 }, buildStep) });

    await pressButtons(user, 'Add step', 'Email');

    expect(screen.getByLabelText('Step 10 subject')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add step' })).toBeNull();
  });

  it('saves a preset delay in hours', async () => {
    const { user, saveSequence } = await renderEditor();

    await pressButtons(user, /^Step 1 timing/, '3 days');

    expect((await saveSequence()).steps[0].delayHours).toBe(72);
  });

  it('rejects a delay over 720 hours', async () => {
    const { user } = await renderEditor();
    await pressButtons(user, /^Step 1 timing/);
    await user.paste(screen.getByLabelText('Hours to wait'), '721');

    await pressButtons(user, 'Set wait');

    expect(await screen.findByText(/^Choose a wait of 30 days/)).toBeOnTheScreen();
  });

  it('rejects quiet days over 180', async () => {
    const { user } = await renderEditor({ kind: 're_engagement', quietDays: 181 });

    await pressButtons(user, 'Save sequence');

    expect(await screen.findByText('Choose 1 to 180 days.')).toBeOnTheScreen();
  });

  it('shows the audience size before saving a re-engagement sequence', async () => {
    const { api, user } = await renderEditor({ kind: 're_engagement', quietDays: 14 });

    await pressButtons(user, 'Save sequence');

    expect(await screen.findByText('This will reach 37 leads now')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /sequences/:id')).toEqual([]);
  });

  it('asks for the postal address when a step is an email', async () => {
    const { api, user, saveSequence } = await renderEditor({ steps: [EMAIL_STEP] });
    await user.paste(screen.getByLabelText('Business address'), '1 Main St, Mesa, AZ');

    await saveSequence();

    expect(api.getRequests('PATCH /team')[0].body).toEqual({
      postalAddress: '1 Main St, Mesa, AZ',
    });
  });

  it('stays open with the error when saving fails', async () => {
    const { api, user, getCurrentRoute } = await renderEditor();
    api.setRoute('PATCH /sequences/:id', NETWORK_FAILURE);

    await pressButtons(user, 'Save sequence');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Subject');
  });

  it('deletes the sequence after confirmation', async () => {
    const { api, user, getCurrentRoute } = await renderEditor();

    await pressButtons(user, 'Delete sequence', 'Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(api.getRequests('DELETE /sequences/:id')).toHaveLength(1);
  });
});
