import { screen, waitFor } from '@testing-library/react-native';
import { buildCallAgentConfig, LINE_NUMBER } from '../../../test/callFactories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { CallAgentSetupScreen } from './CallAgentSetupScreen';

async function renderSetup(configOverrides, routes) {
  const view = await renderScreen(CallAgentSetupScreen, {
    routes: {
      'GET /call-agent': buildCallAgentConfig(configOverrides),
      'GET /call-agent/lines': { lineNumbers: [LINE_NUMBER] },
      'PUT /call-agent': ({ body }) => body,
      ...routes,
    },
  });
  await screen.findByLabelText('Greeting');

  async function saveConfig() {
    await pressButtons(view.user, 'Save');
    await screen.findByText(/^Saved\./);
    return view.api.getRequests('PUT /call-agent')[0].body;
  }

  return { ...view, saveConfig };
}

it('selects the assigned line when the agent is turned on', async () => {
  const { user, saveConfig } = await renderSetup({ enabled: false, lineNumber: null });
  await screen.findByText('Choose a number');

  await user.press(screen.getByRole('switch', { name: /Answer calls/ }));

  expect(await saveConfig()).toMatchObject({ enabled: true, lineNumber: LINE_NUMBER });
});

it('disables the switch while the team has no line', async () => {
  await renderSetup(
    { enabled: false, lineNumber: null },
    { 'GET /call-agent/lines': { lineNumbers: [] } },
  );

  await screen.findByText(/You can write and test your agent now/);
  expect(screen.getByRole('switch', { name: /Answer calls/ })).toBeDisabled();
});

it('saves a new question with its condition', async () => {
  const { user, saveConfig } = await renderSetup({ questions: [], qualifyRule: '' });

  await pressButtons(user, 'Add question');
  await user.paste(screen.getByLabelText('Question 1'), 'How old is your roof?');
  await pressButtons(user, 'At most');
  await user.paste(screen.getByLabelText('Question 1 number'), '15');

  expect(await saveConfig()).toMatchObject({
    questions: ['How old is your roof?'],
    qualifyRule: 'q1 <= 15',
  });
});

it.each([
  [['Question 1 options', 'Move down'], 'q1 >= 100 and q2 = yes'],
  [['Question 3 options', 'Move up'], 'q1 = yes and q3 >= 100'],
  [['Question 1 options', 'Remove question', 'Remove'], 'q1 >= 100'],
])('renumbers the rule after %j', async (buttonNames, qualifyRule) => {
  const { user, saveConfig } = await renderSetup();

  await pressButtons(user, ...buttonNames);

  expect(await saveConfig()).toMatchObject({ qualifyRule });
});

it('shows a missing threshold beside its field and sends nothing', async () => {
  const { api, user } = await renderSetup();
  await user.clear(screen.getByLabelText('Question 2 number'));

  await pressButtons(user, 'Save');

  expect(await screen.findByText('Enter a number, like 100.')).toBeOnTheScreen();
  expect(api.getRequests('PUT /call-agent')).toEqual([]);
});

it('shows the server’s rejection of the line number', async () => {
  const fields = { lineNumber: 'Choose a number that’s assigned to your team.' };
  const { user } = await renderSetup(
    {},
    { 'PUT /call-agent': buildErrorResponse(422, { fields }) },
  );

  await pressButtons(user, 'Save');

  expect(await screen.findByText(fields.lineNumber)).toBeOnTheScreen();
});

it('keeps the edits after a failed save', async () => {
  const { user } = await renderSetup({}, { 'PUT /call-agent': NETWORK_FAILURE });
  await user.paste(screen.getByLabelText('Greeting'), 'Howdy.');

  await pressButtons(user, 'Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Greeting')).toHaveDisplayValue('Howdy.');
});

it('opens the simulation with the unsaved script', async () => {
  const { user, getCurrentRoute } = await renderSetup();
  await user.paste(screen.getByLabelText('Greeting'), 'Howdy.');

  await pressButtons(user, 'Test your agent');

  await waitFor(() => expect(getCurrentRoute().name).toBe('CallSimulation'));
  expect(getCurrentRoute().params.script.greeting).toBe('Howdy.');
});
