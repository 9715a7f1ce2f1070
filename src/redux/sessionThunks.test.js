import { randomUUID } from 'node:crypto';
import { buildLead, buildMember, buildSession, buildSyncPage } from '../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../test/fakeApi';
import {
  advanceTime,
  createDeferred,
  dispatchAndSettle,
  installFakeTimers,
  KNOCK_RESPONSE,
  restartAndSettle,
  RETRY_WINDOW_MS,
  saveKnock,
  signInDevice,
} from '../../test/syncHarness';
import {
  appearanceChanged,
  selectAppearance,
  selectLastVisitAt,
  visitRecorded,
} from './preferencesSlice';
import { selectKnocks, selectLeads } from './selectors';
import {
  selectIsSessionExpired,
  selectMember,
  selectSessionStatus,
  selectUnsentWriteCount,
  sessionUpdated,
} from './sessionSlice';
import { endSession, signOut, startSession, synchronizeRecords } from './sessionThunks';

installFakeTimers();

function startOtherMemberSession() {
  return startSession(buildSession({ token: 'other', member: buildMember({ id: randomUUID() }) }));
}

async function signInWithUnsentKnock(knockResponse = NETWORK_FAILURE) {
  const { api, device } = await signInDevice({
    'GET /sync': buildSyncPage({ leads: [buildLead()] }),
    'POST /knocks': knockResponse,
  });
  await saveKnock(device);
  return { api, device };
}

it('restores the session, records and queued writes offline', async () => {
  const { api, device } = await signInWithUnsentKnock();
  api.setRoute('GET /sync', NETWORK_FAILURE);

  await restartAndSettle(device);

  expect(device.select(selectSessionStatus)).toBe('signedIn');
  expect(device.select(selectLeads)).toHaveLength(2);
});

it('keeps the token out of key-value storage', async () => {
  const { device } = await signInWithUnsentKnock();

  expect([...device.keyValueStorage.entries.values()].join()).not.toContain('session-token');
});

describe('after a 401 response', () => {
  it('returns to Sign-in and pauses the outbox', async () => {
    const { api, device } = await signInWithUnsentKnock(buildErrorResponse(401));

    await advanceTime(RETRY_WINDOW_MS);

    expect(device.select(selectIsSessionExpired)).toBe(true);
    expect(api.getRequests('POST /knocks')).toHaveLength(1);
  });

  it('resumes the outbox with the new token of the same member', async () => {
    const { api, device } = await signInWithUnsentKnock(buildErrorResponse(401));
    api.setRoute('POST /knocks', KNOCK_RESPONSE);

    await dispatchAndSettle(device, startSession(buildSession({ token: 'renewed' })));

    expect(api.getRequests('POST /knocks')[1].headers.Authorization).toBe('Bearer renewed');
  });

  it('neither shows nor sends the outbox for another member', async () => {
    const { api, device } = await signInWithUnsentKnock(buildErrorResponse(401));

    await dispatchAndSettle(device, startOtherMemberSession());

    expect(device.select(selectKnocks)).toEqual([]);
    expect(api.getRequests('POST /knocks')).toHaveLength(1);
  });
});

describe('signOut', () => {
  it('leaves only the outbox and preferences in storage', async () => {
    const { device } = await signInWithUnsentKnock();

    await dispatchAndSettle(device, signOut());

    const keys = await device.keyValueStorage.getAllKeys();
    expect(keys).toEqual([expect.stringMatching(/^outbox:/), 'preferences']);
    expect(await device.tokenStorage.getItem('sessionToken')).toBeNull();
  });

  it('counts the unsent writes for Sign-in, after a restart too', async () => {
    const { device } = await signInWithUnsentKnock();
    await dispatchAndSettle(device, signOut());

    await restartAndSettle(device);

    expect(device.select(selectUnsentWriteCount)).toBe(1);
  });
});

it('removes queued writes when the session ends with discardOutbox', async () => {
  const { device } = await signInWithUnsentKnock();

  await dispatchAndSettle(device, endSession({ discardOutbox: true }));

  expect(await device.keyValueStorage.getAllKeys()).toEqual(['preferences']);
});

it("ignores a sync page that arrives after another member's sign-in", async () => {
  const { api, device } = await signInDevice();
  const latePage = createDeferred();
  api.setRoute('GET /sync', () => latePage.promise);
  device.dispatch(synchronizeRecords());
  await advanceTime();
  api.setRoute('GET /sync', buildSyncPage());
  await dispatchAndSettle(device, startOtherMemberSession());

  latePage.resolve(buildSyncPage({ leads: [buildLead()] }));
  await advanceTime();

  expect(device.select(selectLeads)).toEqual([]);
});

it.each([
  ['sign-out', signOut],
  ["another member's sign-in", startOtherMemberSession],
])('ignores a profile response that arrives after %s', async (_name, changeSession) => {
  const { device } = await signInDevice();
  await dispatchAndSettle(device, changeSession());
  const expectedMember = device.select(selectMember);

  device.dispatch(sessionUpdated({ member: buildMember() }));

  expect(device.select(selectMember)).toBe(expectedMember);
});

describe('preferences', () => {
  const VISITED_AT = '2027-01-08T17:00:00.000Z';

  async function signInWithPreferences() {
    const { device } = await signInDevice();
    device.dispatch(appearanceChanged('dark'));
    device.dispatch(visitRecorded(VISITED_AT));
    return device;
  }

  it('persist across a restart', async () => {
    const device = await signInWithPreferences();

    await restartAndSettle(device);

    expect(device.select(selectAppearance)).toBe('dark');
    expect(device.select(selectLastVisitAt)).toBe(VISITED_AT);
  });

  it('keep only the appearance for another member', async () => {
    const device = await signInWithPreferences();

    await dispatchAndSettle(device, startOtherMemberSession());

    expect(device.select(selectAppearance)).toBe('dark');
    expect(device.select(selectLastVisitAt)).toBeNull();
  });
});
