import { screen } from '@testing-library/react-native';
import { buildCall } from '../../../test/callFactories';
import { buildPage } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { CallLogScreen } from './CallLogScreen';

function renderCallLog(calls) {
  const listCalls = ({ params }) =>
    buildPage(calls.filter(({ outcome }) => !params.outcome || outcome === params.outcome));
  return renderScreen(CallLogScreen, { routes: { 'GET /calls': listCalls } });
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

  expect(await screen.findByText('No calls like that')).toBeOnTheScreen();
});

it('leads from an empty log to the setup screen', async () => {
  const { user, getCurrentRoute } = await renderCallLog([]);

  await user.press(await screen.findByRole('button', { name: 'Set up the call agent' }));

  expect(getCurrentRoute().name).toBe('CallAgentSetup');
});
