import { screen } from '@testing-library/react-native';
import { buildDoNotKnockAddress, buildMember } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { DoNotKnockScreen } from './DoNotKnockScreen';

const BULK_ROUTE = 'POST /do-not-knock/bulk';
const record = buildDoNotKnockAddress({ address: '12 Oak St, Mesa' });

function renderList(member = buildMember()) {
  return renderScreen(DoNotKnockScreen, { state: { member, doNotKnockAddresses: [record] } });
}

it('shows the empty state', async () => {
  await renderScreen(DoNotKnockScreen);

  expect(screen.getByText('No doors on the list')).toBeOnTheScreen();
});

it.each([
  ['oak street', '12 Oak St'],
  ['elm', 'No matching address'],
])('searches for %j', async (query, expectedText) => {
  const { user } = await renderList();

  await user.paste(screen.getByLabelText('Search addresses'), query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['7 Elm St', 'Queued'],
  ['Elm St', 'Enter the house number and the street.'],
])('responds to adding %j with %j', async (address, expectedText) => {
  const { user } = await renderList();
  await user.press(screen.getByRole('button', { name: 'Add a door' }));
  await user.paste(screen.getByLabelText('Door'), address);

  await user.press(screen.getByRole('button', { name: 'Add to list' }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('sends the time at which the door was added', async () => {
  const { store, user } = await renderList();
  await user.press(screen.getByRole('button', { name: 'Add a door' }));
  await user.paste(screen.getByLabelText('Door'), '7 Elm St');

  await user.press(screen.getByRole('button', { name: 'Add to list' }));

  expect(getQueuedRequests(store)[0].body.createdAt).toEqual(expect.any(String));
});

it('removes an address after confirmation', async () => {
  const { user, store } = await renderList();

  await user.press(screen.getByRole('button', { name: 'Remove 12 Oak St' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(getQueuedRequests(store)).toMatchObject([{ url: `/do-not-knock/${record.id}` }]);
});

it('hides removing and pasting from a rep', async () => {
  await renderList(buildMember({ role: 'rep' }));

  expect(screen.queryByRole('button', { name: /Remove|Paste/ })).toBeNull();
});

describe('pasting a list', () => {
  async function pasteList(text, response) {
    const routes = { [BULK_ROUTE]: () => response };
    const { user, api } = await renderScreen(DoNotKnockScreen, { routes });
    await user.press(screen.getByRole('button', { name: 'Paste a list' }));
    await user.paste(screen.getByLabelText('Addresses'), text);
    await user.press(screen.getByRole('button', { name: 'Add addresses' }));
    return api.getRequests(BULK_ROUTE)[0].body;
  }

  const successResponse = { addedCount: 1, duplicateCount: 1, rejectedAddresses: [] };

  it('sends one address per line', async () => {
    const body = await pasteList('12 Oak St\r\n\r\n7\tElm St\tMesa\n', successResponse);

    expect(body.addresses).toEqual(['12 Oak St', '7 Elm St, Mesa']);
  });

  it('reports the added and duplicate counts', async () => {
    await pasteList('12 Oak St\n7 Elm St', successResponse);

    expect(await screen.findByText('Added 1 address. 1 already listed.')).toBeOnTheScreen();
  });

  it.each([
    ['rejected lines', { addedCount: 1, duplicateCount: 0, rejectedAddresses: ['Elm'] }, 'Elm'],
    ['all lines after a network failure', NETWORK_FAILURE, '12 Oak St Elm'],
  ])('keeps %s in the field', async (_description, response, expectedText) => {
    await pasteList('12 Oak St\nElm', response);

    expect(await screen.findByDisplayValue(expectedText)).toBeOnTheScreen();
  });
});
