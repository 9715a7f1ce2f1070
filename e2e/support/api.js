import { randomUUID } from 'node:crypto';
import { create as createAxios } from 'axios';
import { API_URL, TIME_ZONE } from './environment';

/** Returns an axios instance whose requests resolve to the response body. */
export function createApiClient(token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createAxios({ baseURL: API_URL, headers, proxy: false });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, message, response }) => {
      throw new Error(`${config.method} ${config.url}: ${response?.data.detail ?? message}`);
    },
  );
  return client;
}

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up a manager of a new team, or a rep if `overrides` has an `inviteToken`. */
export async function createAccount(overrides = {}) {
  const body = {
    email: createUniqueEmail(),
    password: 'test-password',
    displayName: 'Dana Reed',
    ...(overrides.inviteToken ? {} : { teamName: 'Desert Sun Solar', timeZone: TIME_ZONE }),
    ...overrides,
  };
  const { token, member, team } = await createApiClient().post('/auth/signup', body);
  return { email: body.email, password: body.password, member, team, api: createApiClient(token) };
}

export async function createLead(account, overrides = {}) {
  const { lead } = await account.api.post('/leads', {
    id: randomUUID(),
    name: 'Elena Brooks',
    address: '1426 Larkspur Dr, Gilbert, AZ 85234',
    ...overrides,
  });
  return lead;
}
