import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildLead } from '../../test/factories';
import { buildErrorResponse } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';
import { refetchLiveQueries } from '../redux/sync/liveQueries';
import { updateLeadStage } from '../redux/writes';
import { useLead } from './useLead';

const LEAD = buildLead();
const ROUTES = { 'GET /leads/:id': LEAD };

function LeadStage() {
  const { lead, error } = useLead(LEAD.id);
  return <Text>{lead?.stage ?? error?.message}</Text>;
}

it('returns a stored lead without a request', async () => {
  const { api } = await renderScreen(LeadStage, { state: { leads: [LEAD] } });

  expect(screen.getByText('knocked')).toBeOnTheScreen();
  expect(api.getRequests()).toEqual([]);
});

it("applies a queued write on a teammate's fetched lead", async () => {
  const { store } = await renderScreen(LeadStage, { routes: ROUTES });

  await act(() => store.dispatch(updateLeadStage(LEAD.id, { stage: 'signed' })));

  expect(await screen.findByText('signed')).toBeOnTheScreen();
});

it('returns the error, not the stale lead, after the lead is deleted on the server', async () => {
  const { api, store } = await renderScreen(LeadStage, { routes: ROUTES });
  await screen.findByText('knocked');
  api.setRoute('GET /leads/:id', buildErrorResponse(404, { message: 'This lead was deleted.' }));

  await act(() => store.dispatch(refetchLiveQueries()));

  expect(await screen.findByText('This lead was deleted.')).toBeOnTheScreen();
});
