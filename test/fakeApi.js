import { buildSyncPage } from './factories';

/** A handler result that makes the request fail without a response. */
export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

class RawResponse {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers });
  }
}

export function buildRawResponse(status, text, headers) {
  return new RawResponse(status, text, headers);
}

export function buildErrorResponse(status, overrides, headers) {
  const body = {
    code: 'request_failed',
    message: 'Something went wrong. Nothing was saved.',
    detail: `The fake API returned status ${status}`,
    fields: {},
    ...overrides,
  };
  return new RawResponse(status, JSON.stringify(body), headers);
}

function matchesRoute(route, { method, url }) {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${url}`);
}

function convertToResponse(result) {
  if (result === NETWORK_FAILURE) throw new Error('Network Error');
  if (result instanceof RawResponse) return { ...result };
  return result === undefined
    ? new RawResponse(204, '')
    : new RawResponse(200, JSON.stringify(result));
}

/**
 * An axios adapter that answers from `routes`, such as `{'GET /calls/:id': bodyOrHandler}`.
 * Of the routes that match a request, the last one applies.
 */
export function createFakeApi(routes = {}) {
  const routeEntries = Object.entries({ 'GET /sync': buildSyncPage(), ...routes });
  const requests = [];

  return {
    setRoute: (route, handler) => routeEntries.push([route, handler]),

    getRequests: (route) => requests.filter((request) => !route || matchesRoute(route, request)),

    async httpAdapter({ method, url, params, data, headers, timeout }) {
      const request = {
        method: method.toUpperCase(),
        url,
        params: params ?? {},
        body: typeof data === 'string' ? JSON.parse(data) : data,
        headers: headers.toJSON(),
        timeout,
      };
      requests.push(request);

      const entry = routeEntries.findLast(([route]) => matchesRoute(route, request));
      const handler = entry ? entry[1] : buildErrorResponse(404, { message: 'Not found.' });
      return convertToResponse(await (typeof handler === 'function' ? handler(request) : handler));
    },
  };
}
