import { createApiClient } from '../../../e2e/support/api';

export function createSession({ email, password }) {
  return createApiClient().post('/auth/login', { email, password });
}

/** Reads every page of a list route through the account's own, fault-free session. */
export async function listItems(account, url, params) {
  const page = await account.api.get(url, { params: { ...params, limit: 200 } });
  if (!page.nextCursor) return page.items;
  return [
    ...page.items,
    ...(await listItems(account, url, { ...params, cursor: page.nextCursor })),
  ];
}
