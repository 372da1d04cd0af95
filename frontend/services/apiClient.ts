import { type AxiosInstance, HttpStatusCode, isAxiosError } from 'axios';

import { createHttpClient } from './httpClient';

export interface TokenSource {
  /** Returns null once the user's session has ended. */
  getAccessToken: () => string | null;
  /** Rotates the tokens. Concurrent callers share one request. */
  refreshSession: () => Promise<void>;
}

function createBearerClient(apiUrl: string, tokens: TokenSource): AxiosInstance {
  const client = createHttpClient(apiUrl);
  client.interceptors.request.use((config) => {
    config.headers.Authorization = `Bearer ${requireAccessToken(tokens)}`;
    return config;
  });
  return client;
}

export function requireAccessToken(tokens: Pick<TokenSource, 'getAccessToken'>): string {
  const accessToken = tokens.getAccessToken();
  if (accessToken === null) {
    throw new Error('No access token is available: the session has ended.');
  }
  return accessToken;
}

/** Returns a client that sends the bearer token and repeats a request once after refreshing on a 401. */
export function createApiClient(apiUrl: string, tokens: TokenSource): AxiosInstance {
  const client = createBearerClient(apiUrl, tokens);
  const retryClient = createBearerClient(apiUrl, tokens);

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || !error.config || error.response?.status !== HttpStatusCode.Unauthorized) {
      throw error;
    }
    // A 401 can arrive after another request has already replaced the token that it rejects.
    if (error.config.headers.Authorization === `Bearer ${tokens.getAccessToken()}`) {
      await tokens.refreshSession();
    }
    return retryClient.request(error.config);
  });
  return client;
}
