import { AxiosError, type AxiosInstance, type AxiosResponse, create, HttpStatusCode } from 'axios';
import isPlainObject from 'lodash/isPlainObject';

// Android's HTTP client has no default timeout.
const REQUEST_TIMEOUT_MS = 15_000;

/** Returns the error for a 2xx response that did not come from the API, such as a captive portal's page. */
export function createUnexpectedResponseError(response: AxiosResponse): AxiosError {
  const { config, request, status } = response;
  const message = `Response with status ${status} from ${config.url} does not match the API contract.`;
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, request, response);
}

function assertApiResponse(response: AxiosResponse): AxiosResponse {
  const hasBody = response.status !== HttpStatusCode.NoContent && response.config.method !== 'head';
  if (hasBody && !isPlainObject(response.data)) {
    throw createUnexpectedResponseError(response);
  }
  return response;
}

export function assertNoContent(response: AxiosResponse): void {
  if (response.status !== HttpStatusCode.NoContent) {
    throw createUnexpectedResponseError(response);
  }
}

/** Sets no default Content-Type: with a JSON default, axios would serialize FormData as JSON. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(assertApiResponse);
  return client;
}
