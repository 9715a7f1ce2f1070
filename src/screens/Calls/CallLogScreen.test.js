import { screen } from '@testing-library/react-native';
import { buildCall } from '../../../test/callFactories';
import { buildPage } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { buildTeamOverview } from '../../../test/teamFactories';
import { CallLogScreen } from './CallLogScreen';

function renderCallLog(calls, routes) {
  const listCalls = ({ params }) =>
    buildPage(calls.filter(({ outcome }) => !params.outcome || outcome === params.outcome));
  return renderScreen(CallLogScreen, { routes: { 'GET /calls': listCalls, ...routes } });
}

it.each([
  [{}, 'Grace Lindqvist'],
  [{ callerName: '' }, '(480) 555-0178'],
  [{ callerName: '', fromNumber: null }, 'Private number'],
])('titles a call with %j as "%s"', async (overrides, title) => {
  await renderCallLog([buildCall(overrides)]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('opens a pressed call', async () => {
  const call = buildCall();
  const { user, getCurrentRoute } = await renderCallLog([call]);

  await user.press(await screen.findByRole('button', { name: /Grace Lindqvist/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'CallDetail', params: { callId: call.id } });
});

it('filters by outcome', async () => {
  const { user } = await renderCallLog([buildCall()]);
  await screen.findByText('Grace Lindqvist');

  await user.press(screen.getByRole('button', { name: 'Missed' }));

  expect(await screen.findByText('No matching calls')).toBeOnTheScreen();
});

it('opens the setup screen from an empty log', async () => {
  const { user, getCurrentRoute } = await renderCallLog([]);

  await user.press(await screen.findByRole('button', { name: 'Set up the call agent' }));

  expect(getCurrentRoute().name).toBe('CallAgentSetup');
});

it('shows the line of an enabled agent in an empty log', async () => {
  const overview = buildTeamOverview({
    callAgentEnabled: true,
    callAgentLineNumber: '+14805550100',
  });

  await renderCallLog([], { 'GET /team/overview': overview });

  expect(await screen.findByText(/Put \(480\) 555-0100/)).toBeOnTheScreen();
});
