import { createAccount, createApiClient } from '../../e2e/support/api';
import { selectKnocks, selectLeads } from '../../src/redux/selectors';
import { selectUnsentWriteCount } from '../../src/redux/sessionSlice';
import { createKnock } from '../../src/redux/writes';
import { createSession, listItems } from './support/accounts';
import { signIn, startDevice, stopDevices, waitUntilSynchronized } from './support/devices';
import { FAULTS } from './support/faultyNetwork';
import { createServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const ADDRESSES = ['12 Elm St', '14 Elm St'];

const server = createServer();
let device;

beforeAll(server.start);
afterAll(server.stop);
beforeEach(async () => {
  device = await startDevice(await createAccount());
});
afterEach(stopDevices);

async function saveKnocks() {
  for (const address of ADDRESSES) {
    await device.dispatch(createKnock({ address, interest: 'interested' }));
  }
}

function failFirstKnockRequest(fault) {
  const trackedFault = jest.fn(fault);
  device.network.chooseFault = ({ url }) =>
    url === '/knocks' && trackedFault.mock.calls.length === 0 ? trackedFault : null;
  return trackedFault;
}

async function expectEachKnockOnce() {
  await waitUntilSynchronized(device);
  const listAddresses = (records) => records.map(({ address }) => address).sort();
  expect(listAddresses(await listItems(device.account, '/knocks'))).toEqual(ADDRESSES);
  expect(listAddresses(await listItems(device.account, '/leads'))).toEqual(ADDRESSES);
  expect(listAddresses(device.select(selectKnocks))).toEqual(ADDRESSES);
  expect(listAddresses(device.select(selectLeads))).toEqual(ADDRESSES);
}

describe('queued knocks arrive exactly once', () => {
  it('after an app restart while offline', async () => {
    device.network.setConnected(false);
    await saveKnocks();

    await device.restartApp();
    device.network.setConnected(true);

    await expectEachKnockOnce();
  });

  it('after an app restart between the commit and its response', async () => {
    failFirstKnockRequest((forward) => forward().then(() => new Promise(jest.fn())));
    await saveKnocks();
    await waitUntil(async () => (await listItems(device.account, '/knocks')).length === 1);

    await device.restartApp();

    await expectEachKnockOnce();
  });

  it.each(Object.keys(FAULTS))('after the fault %s', async (faultName) => {
    const fault = failFirstKnockRequest(FAULTS[faultName]);

    await saveKnocks();

    await expectEachKnockOnce();
    expect(fault).toHaveBeenCalledTimes(1);
  });

  it('after a changed signing key and a new sign-in', async () => {
    device.network.setConnected(false);
    await saveKnocks();
    await server.restartWithNewSigningKey();
    device.account.api = createApiClient((await createSession(device.account)).token);
    device.network.setConnected(true);
    await waitUntil(() => device.select(selectUnsentWriteCount) === ADDRESSES.length);

    await signIn(device);

    await expectEachKnockOnce();
  });
});
