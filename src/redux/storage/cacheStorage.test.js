import dayjs from 'dayjs';
import {
  buildAppointment,
  buildKnock,
  buildLead,
  buildMember,
  buildSyncPage,
} from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import {
  dispatchAndSettle,
  installFakeTimers,
  restartAndSettle,
  saveKnock,
  signInDevice,
} from '../../../test/syncHarness';
import { selectPendingMutationCount } from '../outboxSlice';
import { selectAreRecordsLoaded, selectKnocks, selectLeads } from '../selectors';
import { synchronizeRecords } from '../sessionThunks';

installFakeTimers();

const buildRecords = (length, buildRecord) => Array.from({ length }, () => buildRecord());

async function signInWithRecords(records) {
  const { api, device } = await signInDevice({
    'GET /sync': ({ params }) => buildSyncPage(params.cursor ? {} : records),
    'POST /knocks': NETWORK_FAILURE,
  });
  device.keyValueStorage.writtenKeys.length = 0;
  return { api, device };
}

function listWrittenKeys(device, prefix) {
  return device.keyValueStorage.writtenKeys.filter((key) => key.startsWith(prefix));
}

it('keeps every key under 1 MB with 5,000 leads and 2,400 knocks', async () => {
  const { device } = await signInWithRecords({
    leads: buildRecords(5000, buildLead),
    knocks: buildRecords(2400, buildKnock),
  });

  const sizes = [...device.keyValueStorage.entries.values()].map((text) => Buffer.byteLength(text));

  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

it('does not write to the cache when a knock is saved', async () => {
  const { device } = await signInWithRecords({ leads: buildRecords(200, buildLead) });

  await saveKnock(device);

  expect(listWrittenKeys(device, 'cache:')).toEqual([]);
});

it('writes only the shard of a changed record', async () => {
  const leads = buildRecords(200, buildLead);
  const { api, device } = await signInWithRecords({ leads });
  api.setRoute('GET /sync', buildSyncPage({ leads: [{ ...leads[0], stage: 'signed' }] }));

  await dispatchAndSettle(device, synchronizeRecords());

  expect(listWrittenKeys(device, 'cache:shard:')).toHaveLength(1);
});

it('writes no shard for records that a page repeats unchanged', async () => {
  const members = [buildMember()];
  const { api, device } = await signInWithRecords({ members });
  api.setRoute('GET /sync', buildSyncPage({ members }));

  await dispatchAndSettle(device, synchronizeRecords());

  expect(listWrittenKeys(device, 'cache:shard:')).toEqual([]);
});

it("opens with today's records before the other shards are read", async () => {
  const createdAt = dayjs().subtract(1, 'week').toISOString();
  const [bookedLead, otherLead] = buildRecords(2, () => buildLead({ createdAt }));
  const knock = buildKnock();
  const { device } = await signInWithRecords({
    leads: [bookedLead, otherLead],
    knocks: [knock, buildKnock({ createdAt })],
    appointments: [buildAppointment({ leadId: bookedLead.id })],
  });

  await device.restartApp();

  expect(device.select(selectAreRecordsLoaded)).toBe(false);
  expect(device.select(selectLeads)).toEqual([bookedLead]);
  expect(device.select(selectKnocks)).toEqual([knock]);
});

it.each([
  ['a truncated shard', (entries) => entries.set('cache:shard:7', '{"leads":[{"id"')],
  ['a missing shard', (entries) => entries.delete('cache:shard:7')],
  ['a missing manifest', (entries) => entries.delete('cache:manifest')],
  [
    'another format',
    (entries) => entries.set('cache:manifest', '{"formatVersion":0,"cursor":"c"}'),
  ],
])('rebuilds a cache with %s and keeps the outbox', async (_name, damageEntries) => {
  const { api, device } = await signInWithRecords({ leads: [buildLead()] });
  await saveKnock(device);
  damageEntries(device.keyValueStorage.entries);

  await restartAndSettle(device);

  expect(api.getRequests('GET /sync').at(-1).params.cursor).toBeNull();
  expect(device.select(selectPendingMutationCount)).toBe(1);
});

it('does not store a cursor whose records could not be written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { api, device } = await signInWithRecords({});
  api.setRoute('GET /sync', buildSyncPage({ leads: [buildLead()], cursor: 'cursor-2' }));
  device.keyValueStorage.multiSet = () => Promise.reject(new Error('disk is full'));
  await dispatchAndSettle(device, synchronizeRecords());

  await restartAndSettle(device);

  expect(api.getRequests('GET /sync').at(-1).params.cursor).toBe('cursor-1');
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('disk is full'));
});
