import { NavigationContext } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { buildDoNotKnockAddress, buildKnock, buildLead } from '../../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { KnockCaptureScreen } from './KnockCaptureScreen';

const ADDRESS = '1426 Larkspur Dr';
const STORED_ADDRESS = '1426 Larkspur Drive, Gilbert';
const EMPTY_HISTORY = { lastKnock: null, lead: null, leadOwnerName: null, doNotKnock: false };

function renderOnline(response) {
  const routes = { 'GET /door-history': () => response };
  return renderScreen(KnockCaptureScreen, { params: { address: ADDRESS }, routes });
}

function renderOffline(records) {
  const state = { isOnline: false, ...records };
  return renderScreen(KnockCaptureScreen, { params: { address: ADDRESS }, state });
}

it('shows the last visit of the rep offline', async () => {
  await renderOffline({ knocks: [buildKnock({ address: STORED_ADDRESS })] });

  expect(screen.getByText(/Not home today/)).toBeOnTheScreen();
});

it('does not show the saved knock as an earlier visit while the screen closes', async () => {
  function ClosingScreen({ navigation, route }) {
    return (
      <NavigationContext value={{ ...navigation, goBack: jest.fn() }}>
        <KnockCaptureScreen route={route} />
      </NavigationContext>
    );
  }
  const { user } = await renderScreen(ClosingScreen, { params: { address: ADDRESS } });
  await user.press(screen.getByRole('radio', { name: 'Not home' }));

  await pressButtons(user, 'Save');

  expect(await screen.findByText(`Saved ${ADDRESS}`)).toBeOnTheScreen();
  expect(screen.queryByText(/Not home today/)).not.toBeOnTheScreen();
});

it('opens an existing lead offline', async () => {
  const lead = buildLead({ address: STORED_ADDRESS, name: 'Elena Brooks', stage: 'signed' });
  const { user, getCurrentRoute } = await renderOffline({ leads: [lead] });

  await user.press(screen.getByText('Elena Brooks is a lead in Signed'));

  expect(getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: lead.id } });
});

it('warns of a do-not-knock door offline', async () => {
  const record = buildDoNotKnockAddress({ address: STORED_ADDRESS, note: 'Night shift' });

  await renderOffline({ doNotKnockAddresses: [record] });

  expect(screen.getByText('Do not knock. Night shift')).toBeOnTheScreen();
});

it('queues the door for the do-not-knock list', async () => {
  const { user, store } = await renderOffline();

  await user.press(screen.getByRole('button', { name: 'Add to do-not-knock list' }));
  await user.press(screen.getByRole('button', { name: 'Add to list' }));

  expect(getQueuedRequests(store)).toMatchObject([
    { url: '/do-not-knock', body: { address: ADDRESS } },
  ]);
});

it('shows the visit and the lead of a teammate', async () => {
  const createdAt = new Date().toISOString();
  const lastKnock = { repId: 'teammate', repName: 'Luis Ortega', interest: 'maybe', createdAt };

  await renderOnline({ ...EMPTY_HISTORY, lastKnock, leadOwnerName: 'Luis Ortega' });

  expect(await screen.findByText(/Maybe today.*Luis Ortega/)).toBeOnTheScreen();
  expect(screen.getByText('Luis Ortega has a lead here')).toBeOnTheScreen();
});

it('reports a first visit once the server confirms it', async () => {
  await renderOnline(EMPTY_HISTORY);

  expect(await screen.findByText('First visit to this door')).toBeOnTheScreen();
});

it.each([
  ['offline', () => renderOffline()],
  ['after a network failure', () => renderOnline(NETWORK_FAILURE)],
  ['after a 500 response', () => renderOnline(buildErrorResponse(500))],
])('reports a failed check %s', async (_description, renderCapture) => {
  await renderCapture();

  expect(await screen.findByText('Couldn’t check team history')).toBeOnTheScreen();
});
