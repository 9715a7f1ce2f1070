import { screen } from '@testing-library/react-native';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { CallSimulationScreen } from './CallSimulationScreen';

const ROUTE = 'POST /call-agent/simulate';
const SCRIPT = { greeting: 'Hello.', questions: ['First?', 'Second?'], qualifyRule: '' };

function simulateCall({ body: { questions, utterances } }) {
  const turns = utterances.flatMap((text, index) => [
    { speaker: 'caller', text },
    { speaker: 'agent', text: questions[index + 1] ?? 'Goodbye.' },
  ]);
  return {
    turns: [{ speaker: 'agent', text: questions[0] }, ...turns],
    answers: [],
    step: 'question',
    outcome: utterances.length < questions.length ? null : 'unqualified',
  };
}

async function renderSimulation() {
  const view = await renderScreen(CallSimulationScreen, {
    params: { script: SCRIPT },
    routes: { [ROUTE]: simulateCall },
  });

  async function sendUtterance(text, expectedText) {
    await view.user.paste(await screen.findByLabelText('Your answer'), text);
    await view.user.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText(expectedText);
  }

  async function finishCall() {
    await sendUtterance('Yes', 'Second?');
    await sendUtterance('No', 'Goodbye.');
  }

  return { ...view, sendUtterance, finishCall };
}

it('sends the script with every utterance so far', async () => {
  const { api, finishCall } = await renderSimulation();

  await finishCall();

  expect(api.getRequests(ROUTE).at(-1).body).toEqual({ ...SCRIPT, utterances: ['Yes', 'No'] });
});

it('replaces the input with the outcome when the call ends', async () => {
  const { finishCall } = await renderSimulation();

  await finishCall();

  expect(screen.getByText('Not a fit')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your answer')).not.toBeOnTheScreen();
});

it('clears the conversation on "Call again"', async () => {
  const { user, finishCall } = await renderSimulation();
  await finishCall();

  await user.press(screen.getByRole('button', { name: 'Call again' }));

  await screen.findByLabelText('Your answer');
  expect(screen.queryByText('Second?')).not.toBeOnTheScreen();
});

it('retries an utterance that failed to send', async () => {
  const { api, user, sendUtterance } = await renderSimulation();
  await screen.findByText('First?');
  api.setRoute(ROUTE, NETWORK_FAILURE);
  await sendUtterance('Yes', 'Retry');
  api.setRoute(ROUTE, simulateCall);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  await screen.findByText('Second?');
  expect(screen.getAllByLabelText('Caller: Yes')).toHaveLength(1);
});
