import { API_URL } from './environment';

function routeApiPath(page, pathPrefix, handleRoute) {
  return page.route((url) => url.href.startsWith(`${API_URL}${pathPrefix}`), handleRoute);
}

/** Leaves matching requests pending, which holds a screen in its loading state. */
export function stallRequests(page, pathPrefix) {
  return routeApiPath(page, pathPrefix, () => {});
}

export function failRequests(page, pathPrefix) {
  return routeApiPath(page, pathPrefix, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        code: 'internal_error',
        message: 'Something went wrong on our side. Try again.',
        detail: 'Injected by the test',
        fields: {},
      },
    }),
  );
}
