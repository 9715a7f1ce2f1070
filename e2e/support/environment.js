// The realtime server listens on API_PORT + 1.
const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 2;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const TIME_ZONE = 'America/Phoenix';

module.exports = { API_PORT, API_URL, PREVIEW_PORT, TIME_ZONE };
