import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { parseJsonObject } from '../lib/json';
import { buildNetworkFailure, buildResponseFailure } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} ApiRequest
 * @property {string} url
 * @property {string} [method]
 * @property {object} [params]
 * @property {object | FormData} [body]
 * @property {string} [token] Defaults to the session's.
 * @property {string} [idempotencyKey] Defaults to a new uuid.
 * @property {string} [expectedField] A field that identifies a success body as the API's.
 * @property {number} [timeout]
 */

export function createApiClient({ baseUrl, httpAdapter, getToken, onResult, onUnauthorized }) {
  const http = createAxios({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });

  /**
   * Never rejects.
   *
   * @param {ApiRequest} request
   * @param {AbortSignal} [signal]
   * @returns {Promise<{data?: any, error?: import('./apiError').RequestFailure}>}
   */
  async function sendRequest(request, signal) {
    const { url, method = 'GET', params, body, timeout } = request;
    const token = request.token ?? getToken();
    const headers = buildHeaders(method, token, request.idempotencyKey);
    const isWrite = method !== 'GET' && token !== null;

    const result = await http
      .request({ url, method, params, data: body, headers, timeout, signal })
      .then(
        (response) => parseResponse(request, response, isWrite),
        (error) => ({ error: buildNetworkFailure(error.message, isWrite) }),
      );
    if (signal?.aborted) return result;

    onResult(result);
    // A late 401 for a previous token must not end the session that replaced it.
    const isTokenCurrent = token !== null && token === getToken();
    if (result.error?.kind === 'unauthorized' && isTokenCurrent) {
      onUnauthorized();
    }
    return result;
  }

  return { sendRequest };
}

function buildHeaders(method, token, idempotencyKey) {
  return {
    'X-Client-Time': new Date().toISOString(),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(method !== 'GET' && { 'Idempotency-Key': idempotencyKey ?? randomUUID() }),
  };
}

function parseResponse(request, response, isWrite) {
  const result = response.status < 300 ? parseSuccess(request, response) : parseFailure(response);
  // A captive portal or proxy can answer with any status, so only the API's own body counts.
  const detail = `${request.url} returned status ${response.status} with a non-API body`;
  return result ?? { error: buildNetworkFailure(detail, isWrite) };
}

function parseSuccess({ expectedField }, { status, data: text }) {
  const body = parseJsonObject(text);
  const isApiBody = expectedField
    ? body !== null && expectedField in body
    : body !== null || status === 204;
  return isApiBody ? { data: body } : null;
}

function parseFailure(response) {
  const body = parseJsonObject(response.data);
  const isApiBody = body !== null && ['code', 'message', 'detail'].every((key) => key in body);
  return isApiBody ? { error: buildResponseFailure(response, body) } : null;
}
