import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output');
/** Playwright empties it before each run. */
export const RESULTS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'test-results');

const FIRST_PORT = Number(process.env.E2E_PORT ?? 8300);
export const PREVIEW_PORT = FIRST_PORT + 1;

/** Tests change the staff queue and the catalog, so each Playwright worker has a server of its own. */
export function getServerSettings(workerIndex: number): { port: number; mediaDirectory: string } {
  return {
    port: FIRST_PORT + 2 * workerIndex,
    mediaDirectory: path.join(RESULTS_DIRECTORY, `media-${workerIndex}`),
  };
}

export const { port: API_PORT, mediaDirectory: MEDIA_DIRECTORY } = getServerSettings(
  Number(process.env.TEST_PARALLEL_INDEX ?? 0),
);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${PREVIEW_PORT}/?apiPort=${API_PORT}`;
