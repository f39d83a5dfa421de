export const API_PORT = process.env.E2E_API_PORT ?? '8180';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8181';
export const API_ORIGIN = `http://127.0.0.1:${API_PORT}`;
export const APP_ORIGIN = `http://127.0.0.1:${APP_PORT}`;

/** The catalog and the app's clock share this date, so results do not depend on the day of the run. */
export const DEMO_DATE = '2027-01-10';

const databaseUrl = new URL(
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres',
);
databaseUrl.pathname = '/tierline_e2e';
export const DATABASE_URL = databaseUrl.href;
