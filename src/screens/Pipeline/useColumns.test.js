import { screen, waitFor } from '@testing-library/react-native';
import { buildLead, buildMember, buildPage } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { buildPipeline, getColumnQueries, moveCard } from '../../../test/pipeline';
import { renderScreen } from '../../../test/renderScreen';
import { PipelineScreen } from './PipelineScreen';

const rep = buildMember({ id: 'rep-id', role: 'rep', displayName: 'Luis Ortega' });
const firstLead = buildLead({ ownerId: rep.id, name: 'Tom Okafor', dealValue: 20000 });
const secondLead = buildLead({ ownerId: rep.id, name: 'June Castellano' });

function renderTeamBoard({ params = { scope: 'team' }, routes, member } = {}) {
  const pipeline = buildPipeline({ leadCount: 1, totalDealValue: 20000, items: [firstLead] });
  return renderScreen(PipelineScreen, {
    params,
    routes: { 'GET /pipeline': pipeline, ...routes },
    state: { member, members: [buildMember(), rep] },
  });
}

it('shows a rep only their own deals, whatever the route params are', async () => {
  const { api } = await renderTeamBoard({ member: { role: 'rep' } });

  expect(screen.queryByRole('button', { name: 'Filter deals' })).not.toBeOnTheScreen();
  expect(api.getRequests('GET /pipeline')).toEqual([]);
});

it.each([
  ['Whole team', { scope: 'team' }],
  ['Luis Ortega', { scope: 'team', memberId: rep.id }],
])('requests the board of %s', async (optionName, expectedParams) => {
  const { api, user } = await renderTeamBoard({ params: {} });

  await user.press(screen.getByRole('button', { name: 'Filter deals' }));
  await user.press(screen.getByRole('radio', { name: optionName }));

  expect(await screen.findByText('Tom Okafor')).toBeOnTheScreen();
  expect(api.getRequests('GET /pipeline')[0].params).toEqual(expectedParams);
});

it('applies a queued move to the cards and totals of the team board', async () => {
  const { user } = await renderTeamBoard();

  await moveCard(user, 'Tom Okafor', 'Interested');

  expect(await getColumnQueries('Interested').findByText('Tom Okafor')).toBeOnTheScreen();
  expect(getColumnQueries('Interested').getByText('$20K')).toBeOnTheScreen();
  expect(getColumnQueries('Knocked').getByText('0')).toBeOnTheScreen();
});

describe('a column with more leads than GET /pipeline returns', () => {
  const routes = {
    'GET /pipeline': buildPipeline({ leadCount: 2, items: [firstLead], nextCursor: 'cursor-2' }),
    'GET /leads': buildPage([firstLead, secondLead]),
  };

  it('loads them without duplicates at the end of the list', async () => {
    await renderTeamBoard({ routes });

    expect(await screen.findByText('June Castellano')).toBeOnTheScreen();
    expect(screen.getAllByText('Tom Okafor')).toHaveLength(1);
  });

  it('retries a page that failed', async () => {
    const { api, user } = await renderTeamBoard({
      routes: { ...routes, 'GET /leads': NETWORK_FAILURE },
    });
    await waitFor(() => expect(api.getRequests('GET /leads')).toHaveLength(1));
    api.setRoute('GET /leads', routes['GET /leads']);

    await user.press(await screen.findByRole('button', { name: 'Show more' }));

    expect(await screen.findByText('June Castellano')).toBeOnTheScreen();
  });

  it('shows a lead from a later page in the column that it moved to', async () => {
    const { user } = await renderTeamBoard({ routes });

    await moveCard(user, 'June Castellano', 'Interested');

    expect(await getColumnQueries('Interested').findByText('June Castellano')).toBeOnTheScreen();
  });
});

it('searches the team on the server', async () => {
  const routes = {
    'GET /leads': ({ params }) => buildPage(params.q === 'june' ? [secondLead] : []),
  };
  const { user } = await renderTeamBoard({ routes });

  await user.press(screen.getByRole('button', { name: 'Search deals' }));
  await user.paste(screen.getByRole('searchbox'), 'june');

  expect(await screen.findByText('June Castellano')).toBeOnTheScreen();
});

it('shows the offline error for the team board', async () => {
  await renderTeamBoard({ routes: { 'GET /pipeline': NETWORK_FAILURE } });

  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});
