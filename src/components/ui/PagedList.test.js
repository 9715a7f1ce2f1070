import { act, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories';
import { NETWORK_FAILURE, buildErrorResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { LIVE_TAG, baseApi, definePagedQuery, getPageItems } from '../../api/baseApi';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';

const { useListRowsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRows: build.infiniteQuery(definePagedQuery(() => ({ url: '/rows' }))),
  }),
});

function RowList() {
  const query = useListRowsInfiniteQuery();
  return (
    <PagedList
      query={query}
      items={getPageItems(query.currentData)}
      renderItem={({ item }) => <ListRow title={item.id} />}
      emptyState={<EmptyState title="No rows" />}
    />
  );
}

const renderList = (response) => renderScreen(RowList, { routes: { 'GET /rows': response } });

it('shows a skeleton while the first page loads', async () => {
  await renderList(new Promise(jest.fn()));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it.each([
  ['No rows', buildPage([])],
  ['No connection', NETWORK_FAILURE],
  ['You don’t have access', buildErrorResponse(403)],
  ['Couldn’t load this', buildErrorResponse(500)],
])('shows "%s"', async (expectedTitle, response) => {
  await renderList(response);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('retries a failed request', async () => {
  const { api, user } = await renderList(NETWORK_FAILURE);
  api.setRoute('GET /rows', buildPage([{ id: 'first' }]));

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('first')).toBeOnTheScreen();
});

it('fetches the next page at the end of the list', async () => {
  await renderList(({ params }) =>
    params.cursor ? buildPage([{ id: 'second' }]) : buildPage([{ id: 'first' }], 'cursor-2'),
  );

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

it('keeps cached rows under a notice when a refetch fails', async () => {
  const { api, store } = await renderList(buildPage([{ id: 'first' }]));
  await screen.findByText('first');
  api.setRoute('GET /rows', NETWORK_FAILURE);

  await act(async () => store.dispatch(baseApi.util.invalidateTags([LIVE_TAG])));

  expect(await screen.findByText(/This may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});
