import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output');
/** Playwright empties it before each run. */
export const RESULTS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'test-results');
export const MEDIA_DIRECTORY = path.join(RESULTS_DIRECTORY, 'media');

export const API_PORT = Number(process.env.E2E_PORT ?? 8300);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${PREVIEW_PORT}/?apiPort=${API_PORT}`;
