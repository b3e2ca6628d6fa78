import { API_PORT, METRO_PORT } from '../../scripts/lib/environment';

export const USE_DEV_SERVER = process.env.E2E_USE_DEV_SERVER === '1';

// The test servers have ports of their own, so that the tests can run beside `npm run dev`.
const PORT_OFFSET = USE_DEV_SERVER ? 0 : 10_000;

export const TEST_API_PORT = API_PORT + PORT_OFFSET;
export const PREVIEW_PORT = METRO_PORT + PORT_OFFSET;
export const API_URL = `http://127.0.0.1:${TEST_API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
