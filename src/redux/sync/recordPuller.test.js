import dayjs from 'dayjs';
import { buildKnock, buildLead, buildSyncPage } from '../../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import {
  advanceTime,
  createDeferred,
  dispatchAndSettle,
  installFakeTimers,
  restartAndSettle,
  RETRY_WINDOW_MS,
  saveKnock,
  signInDevice,
} from '../../../test/syncHarness';
import { selectKnocks, selectLeads } from '../selectors';
import { synchronizeRecords } from '../sessionThunks';

installFakeTimers();

const getLastCursor = (api) => api.getRequests('GET /sync').at(-1).params.cursor;

function createPagedRoute(firstPage, nextResponse) {
  return { 'GET /sync': ({ params }) => (params.cursor ? nextResponse : firstPage) };
}

it('follows the cursor until the last page', async () => {
  const firstPage = buildSyncPage({ leads: [buildLead()], hasMore: true });
  const lastPage = buildSyncPage({ leads: [buildLead()] });

  const { device } = await signInDevice(createPagedRoute(firstPage, lastPage));

  expect(device.select(selectLeads)).toHaveLength(2);
});

it('resumes an interrupted pull after a restart', async () => {
  const firstPage = buildSyncPage({ leads: [buildLead()], hasMore: true, cursor: 'page-2' });
  const { api, device } = await signInDevice(createPagedRoute(firstPage, NETWORK_FAILURE));
  api.setRoute('GET /sync', buildSyncPage());

  await restartAndSettle(device);

  expect(getLastCursor(api)).toBe('page-2');
});

it('retries a failed pull', async () => {
  const { api, device } = await signInDevice({ 'GET /sync': NETWORK_FAILURE });

  api.setRoute('GET /sync', buildSyncPage({ leads: [buildLead()] }));
  await advanceTime(RETRY_WINDOW_MS);

  expect(device.select(selectLeads)).toHaveLength(1);
});

it('removes a record named by a tombstone, and skips an unknown type', async () => {
  const lead = buildLead();
  const tombstones = [
    { type: 'territory', id: lead.id },
    { type: 'lead', id: lead.id },
  ];
  const { device } = await signInDevice(
    createPagedRoute(buildSyncPage({ leads: [lead] }), buildSyncPage({ tombstones })),
  );

  await dispatchAndSettle(device, synchronizeRecords());

  expect(device.select(selectLeads)).toEqual([]);
});

it('starts a full pull when the server rejects the cursor', async () => {
  const { api, device } = await signInDevice({
    'GET /sync': buildSyncPage({ leads: [buildLead()] }),
  });
  const lead = buildLead();
  api.setRoute('GET /sync', ({ params }) =>
    params.cursor ? buildErrorResponse(422) : buildSyncPage({ leads: [lead] }),
  );

  await dispatchAndSettle(device, synchronizeRecords());

  expect(device.select(selectLeads)).toEqual([lead]);
});

it('removes knocks that have left the 30-day window', async () => {
  const [recentKnock, oldKnock] = [29, 32].map((ageDays) =>
    buildKnock({ createdAt: dayjs().subtract(ageDays, 'day').toISOString() }),
  );

  const { device } = await signInDevice({
    'GET /sync': buildSyncPage({ knocks: [recentKnock, oldKnock] }),
  });

  expect(device.select(selectKnocks)).toEqual([recentKnock]);
});

describe('an acknowledged write', () => {
  it('stays applied, across a restart, while pulls fail', async () => {
    const { api, device } = await signInDevice();
    api.setRoute('GET /sync', NETWORK_FAILURE);
    await saveKnock(device);

    await restartAndSettle(device);

    expect(device.select(selectKnocks)).toMatchObject([{ isPending: false }]);
  });

  it('stays applied after a pull that started before the acknowledgement', async () => {
    const { api, device } = await signInDevice();
    const stalePage = createDeferred();
    api.setRoute('GET /sync', () => stalePage.promise);
    device.dispatch(synchronizeRecords());
    await advanceTime();
    await saveKnock(device);

    api.setRoute('GET /sync', NETWORK_FAILURE);
    stalePage.resolve(buildSyncPage());
    await advanceTime();

    expect(device.select(selectKnocks)).toHaveLength(1);
  });

  it('is replaced by the result of the next pull', async () => {
    const { api, device } = await signInDevice();
    const confirmedKnock = buildKnock();
    api.setRoute('GET /sync', buildSyncPage({ knocks: [confirmedKnock] }));

    await saveKnock(device);

    expect(device.select(selectKnocks)).toEqual([confirmedKnock]);
  });
});
