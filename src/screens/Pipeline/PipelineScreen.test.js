import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildKnock, buildLead } from '../../../test/factories';
import { pressButtons } from '../../../test/interactions';
import { getColumnQueries, moveCard } from '../../../test/pipeline';
import { renderScreen } from '../../../test/renderScreen';
import { pullFailed } from '../../redux/recordsSlice';
import { ColumnHeader } from './ColumnHeader';
import { PipelineScreen } from './PipelineScreen';

jest.mock('./ColumnHeader', () => ({
  ColumnHeader: jest.fn(jest.requireActual('./ColumnHeader').ColumnHeader),
}));

const renderBoard = (leads, params) => renderScreen(PipelineScreen, { params, state: { leads } });

it('shows a skeleton until the records are loaded', async () => {
  await renderScreen(PipelineScreen, { state: { areRecordsLoaded: false } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('offers the first knock on an empty board', async () => {
  const { user, getCurrentRoute } = await renderBoard([]);

  await user.press(screen.getByRole('button', { name: 'Log your first knock' }));

  expect(getCurrentRoute().name).toBe('KnockCapture');
});

it('shows the name, street, system size and days in stage on a card', async () => {
  const stageChangedAt = dayjs().subtract(12, 'day').toISOString();

  await renderBoard([
    buildLead({ address: '77 Saguaro Way, Mesa', systemKw: 6.8, stageChangedAt }),
  ]);

  expect(screen.getByRole('button', { name: '77 Saguaro Way' })).toHaveTextContent(
    'Priya Nair77 Saguaro Way6.8 kW12 days',
  );
});

it('shows the result of the latest answered knock on a card in Knocked', async () => {
  const lead = buildLead();
  const knocks = ['not_home', 'maybe', 'not_interested'].map((interest, hourCount) =>
    buildKnock({
      leadId: lead.id,
      interest,
      createdAt: dayjs().subtract(hourCount, 'hour').toISOString(),
    }),
  );

  await renderScreen(PipelineScreen, { state: { leads: [lead], knocks } });

  expect(screen.getByText(/^(Not |Maybe)/)).toHaveTextContent('Maybe');
});

it('shows the count and total value of a column', async () => {
  await renderBoard([buildLead({ dealValue: 30000 }), buildLead({ dealValue: 1400 }), buildLead()]);

  expect(getColumnQueries('Knocked').getByText('3')).toBeOnTheScreen();
  expect(getColumnQueries('Knocked').getByText('$31.4K')).toBeOnTheScreen();
});

it('opens Lead Detail from a card', async () => {
  const lead = buildLead();
  const { user, getCurrentRoute } = await renderBoard([lead]);

  await user.press(screen.getByText(lead.name));

  expect(getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: lead.id } });
});

it('opens at the stage in the route params', async () => {
  await renderBoard([buildLead({ stage: 'installed' })], { stage: 'installed' });

  expect(screen.getByRole('button', { name: 'Installed' })).toBeSelected();
  expect(getColumnQueries('Installed').getByText('Priya Nair')).toBeOnTheScreen();
});

describe('the Lost column', () => {
  const lostLead = buildLead({ stage: 'lost', lostReason: 'Renting' });

  it('shows its cards when expanded', async () => {
    const { user } = await renderBoard([lostLead]);

    await pressButtons(user, 'Show 1 lost deal');

    expect(getColumnQueries('Lost').getByText(lostLead.name)).toBeOnTheScreen();
  });

  it('hides its cards when collapsed', async () => {
    const { user } = await renderBoard([lostLead], { stage: 'lost' });

    await pressButtons(user, 'Hide lost deals');

    expect(screen.queryByText(lostLead.name)).not.toBeOnTheScreen();
  });
});

it.each([
  ['walt', ['Walter Hsu']],
  ['mesquite', ['Walter Hsu']],
  ['555-0199', ['Walter Hsu']],
  ['nobody', ['No matching deals']],
])('searches every stage for %p', async (searchText, expectedTexts) => {
  const fields = { name: 'Walter Hsu', address: '3050 E Mesquite St', phone: '+14805550199' };
  const { user } = await renderBoard([buildLead(), buildLead({ ...fields, stage: 'installed' })]);

  await user.press(screen.getByRole('button', { name: 'Search deals' }));
  await user.paste(screen.getByRole('searchbox'), searchText);

  const results = screen.getAllByText(/Walter Hsu|Priya Nair|No matching deals/);
  expect(results.map((result) => result.props.children)).toEqual(expectedTexts);
});

it('mounts only the cards near the viewport', async () => {
  await renderBoard(Array.from({ length: 1000 }, () => buildLead()));

  expect(screen.getAllByText('Priya Nair').length).toBeLessThan(20);
});

it('re-renders only the two columns that a move changes', async () => {
  const { user } = await renderBoard([
    buildLead(),
    buildLead({ name: 'Walter Hsu', stage: 'interested' }),
  ]);
  ColumnHeader.mockClear();

  await moveCard(user, 'Priya Nair', 'Proposal Sent');
  await screen.findByText('Moved to Proposal Sent');

  const renderedStages = ColumnHeader.mock.calls.map(([{ column }]) => column.stage);
  expect(renderedStages).toEqual(['knocked', 'proposal_sent']);
});

it('labels the cached board while offline', async () => {
  await renderScreen(PipelineScreen, { state: { leads: [buildLead()], isOnline: false } });

  expect(screen.getByText('My deals · offline')).toBeOnTheScreen();
  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

it('labels the cached board after a failed pull', async () => {
  const { store } = await renderBoard([]);

  await act(async () => store.dispatch(pullFailed()));

  expect(screen.getByText('My deals · not synced')).toBeOnTheScreen();
});
