const UNAVAILABLE_STATUSES = [429, 502, 503, 504];

const READ_FAILURE_MESSAGE = 'Couldn’t reach Sunporch. Check your signal and try again.';
const WRITE_FAILURE_MESSAGE =
  'Couldn’t reach Sunporch, so this may not have been saved. Check your signal and try again.';

/**
 * The one error shape of every failed request. `message` and `fields` are in the user's words;
 * `detail` is technical.
 *
 * @typedef {object} RequestFailure
 * @property {'network' | 'unavailable' | 'server' | 'unauthorized' | 'rejected'} kind
 * @property {number | null} status Null unless the API itself responded.
 * @property {string} code
 * @property {string} message
 * @property {string} detail
 * @property {Record<string, string>} fields
 * @property {number} retryAfterSeconds
 */

/** @returns {RequestFailure} */
export function buildNetworkFailure(detail, isWrite) {
  return {
    kind: 'network',
    status: null,
    code: 'network_error',
    message: isWrite ? WRITE_FAILURE_MESSAGE : READ_FAILURE_MESSAGE,
    detail,
    fields: {},
    retryAfterSeconds: 0,
  };
}

/** @returns {RequestFailure} */
export function buildResponseFailure({ status, headers }, body) {
  return {
    kind: getFailureKind(status),
    status,
    code: body.code,
    message: body.message,
    detail: body.detail,
    fields: body.fields ?? {},
    retryAfterSeconds: Number(headers['retry-after']) || 0,
  };
}

function getFailureKind(status) {
  if (status === 401) return 'unauthorized';
  if (UNAVAILABLE_STATUSES.includes(status)) return 'unavailable';
  return status >= 500 ? 'server' : 'rejected';
}
