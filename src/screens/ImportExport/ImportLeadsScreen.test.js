import { act, screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ImportLeadsScreen } from './ImportLeadsScreen';

const PREVIEW_ROUTE = 'POST /imports/preview';
const BATCH_ROUTE = 'POST /imports/batches';

function buildPreview(rowCount, overrides) {
  const rowNumbers = Array.from({ length: rowCount }, (_, index) => index + 2);
  const rows = rowNumbers.map((rowNumber) => [`${rowNumber} Oak St`, '4805550142']);
  return {
    columns: ['Street', 'Tel.'],
    rows,
    rowNumbers,
    columnMapping: { address: 0 },
    ...overrides,
  };
}

function acceptBatch({ body }) {
  return { importedCount: body.rows.length, mergedCount: 0, rejectedRows: [] };
}

async function renderAfterChoosingFile(previewResponse, options) {
  const routes = { [PREVIEW_ROUTE]: () => previewResponse, [BATCH_ROUTE]: acceptBatch };
  const view = await renderScreen(ImportLeadsScreen, { routes, ...options });
  await pressButtons(view.user, 'Choose a file');
  return view;
}

it('shows why the server refused a file', async () => {
  await renderAfterChoosingFile(buildErrorResponse(422, { message: 'This file isn’t a table.' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/This file isn’t a table/);
});

it('refuses a file over 10 MB without uploading it', async () => {
  const files = { pickFile: async () => ({ name: 'leads.csv', size: 11_000_000 }) };

  const { api } = await renderAfterChoosingFile(buildPreview(1), { services: { files } });

  expect(screen.getByRole('alert')).toHaveTextContent(/over 10 MB/);
  expect(api.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

it('disables the import until an address or phone column is mapped', async () => {
  await renderAfterChoosingFile(buildPreview(1, { columnMapping: {} }));

  expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeDisabled();
});

it.each([
  [{ phone: 1 }, 1],
  [{ phone: 1, smsConsent: 0 }, 0],
])(
  'with the mapping %j shows %i notices about text consent',
  async (columnMapping, noticeCount) => {
    await renderAfterChoosingFile(buildPreview(1, { columnMapping }));

    await screen.findByText('Review import');
    expect(screen.queryAllByText(/starts off/)).toHaveLength(noticeCount);
  },
);

it('applies the chosen mapping and owner', async () => {
  const rep = buildMember({ id: 'rep-id', role: 'rep', displayName: 'Luis Ortega' });
  const state = { members: [buildMember(), rep] };
  const { api, user } = await renderAfterChoosingFile(buildPreview(1), { state });
  await pressButtons(user, 'Column Tel.: Skipped');
  await user.press(screen.getByLabelText('Phone'));
  await pressButtons(user, /^Owner/);
  await user.press(screen.getByText('Luis Ortega'));

  await pressButtons(user, 'Import 1 row');

  await screen.findByText('Import finished');
  expect(api.getRequests(BATCH_ROUTE)[0].body).toMatchObject({
    ownerId: 'rep-id',
    rows: [{ address: '2 Oak St', phone: '+14805550142' }],
  });
});

it('reports the counts and each rejected row', async () => {
  const { api, user } = await renderAfterChoosingFile(buildPreview(4));
  const rejectedRows = [{ rowNumber: 5, reason: 'No address or phone.' }];
  api.setRoute(BATCH_ROUTE, { importedCount: 2, mergedCount: 1, rejectedRows });

  await pressButtons(user, 'Import 4 rows');

  expect(await screen.findByLabelText(/2 imported, 1 merged, 1 rejected/)).toBeOnTheScreen();
  expect(screen.getByText('Row 5')).toBeOnTheScreen();
  expect(screen.getByText('No address or phone.')).toBeOnTheScreen();
});

it('resumes a failed batch with the same idempotency key', async () => {
  const { api, user } = await renderAfterChoosingFile(buildPreview(250));
  api.setRoute(BATCH_ROUTE, jest.fn(acceptBatch).mockReturnValueOnce(NETWORK_FAILURE));
  await pressButtons(user, 'Import 250 rows');

  await pressButtons(user, 'Resume');

  await screen.findByLabelText(/250 imported/);
  const keys = api.getRequests(BATCH_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2]);
});

it('sends no further batch after the import is stopped', async () => {
  const { api, user } = await renderAfterChoosingFile(buildPreview(250));
  let resolveBatch;
  api.setRoute(BATCH_ROUTE, () => new Promise((resolve) => (resolveBatch = resolve)));
  await pressButtons(user, 'Import 250 rows');

  await pressButtons(user, 'Stop import');
  await pressButtons(user, 'Stop');
  await act(async () => resolveBatch({ importedCount: 200, mergedCount: 0, rejectedRows: [] }));

  expect(api.getRequests(BATCH_ROUTE)).toHaveLength(1);
});
