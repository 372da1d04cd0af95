import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ApiError } from '@/types/api';

import { listContractViolations } from './apiContract';
import { isNetworkConnected } from './network';

export const API_URL = 'https://api.liftelier.test';

export interface FakeRequest {
  /** The method and path, for example `PATCH /projects/project-1`. */
  route: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  /** The parsed JSON, or the FormData of an upload. */
  body: InternalAxiosRequestConfig['data'];
  config: InternalAxiosRequestConfig;
}

export interface FakeResponse {
  /** Defaults to 200, or to 204 without `data`. */
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** `forward` calls the handler that this one overrides. */
export type RouteHandler = (
  request: FakeRequest,
  forward: () => Promise<FakeResponse>,
) => FakeResponse | Promise<FakeResponse>;

const contractViolations: string[] = [];

// A test fails if the app has sent a request that the real server's schemas refuse.
afterEach(() => expect(contractViolations.splice(0)).toEqual([]));

export function buildErrorResponse(status: number, code: ApiError['code'], details: Partial<ApiError> = {}) {
  return { status, data: { code, message: code, ...details } };
}

export function failWithNetworkError({ config }: FakeRequest): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Lets the server process the request, and then fails it. */
export async function loseResponse(request: FakeRequest, forward: () => Promise<FakeResponse>) {
  await forward();
  return failWithNetworkError(request);
}

function matchRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(route);
}

/** Answers the requests of every axios client created afterwards. A pattern is like `GET /tickets/:id`. */
export function installFakeApi() {
  const requests: FakeRequest[] = [];
  let routes: { pattern: string; handler: RouteHandler }[] = [];

  /** Overrides earlier handlers of the route, and returns a function that removes `handler`. */
  function on(pattern: string, handler: RouteHandler) {
    const addedRoute = { pattern, handler };
    routes = [addedRoute, ...routes];
    return () => {
      routes = routes.filter((route) => route !== addedRoute);
    };
  }

  function once(pattern: string, handler: RouteHandler) {
    const removeHandler = on(pattern, (request, forward) => {
      removeHandler();
      return handler(request, forward);
    });
  }

  async function dispatchRequest(request: FakeRequest, candidates: typeof routes): Promise<FakeResponse> {
    for (const [index, { pattern, handler }] of candidates.entries()) {
      const match = matchRoute(pattern, request.route);
      if (match) {
        const forward = () => dispatchRequest(request, candidates.slice(index + 1));
        return handler({ ...request, params: { ...match.groups } }, forward);
      }
    }
    return buildErrorResponse(404, 'bad_request');
  }

  axios.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: {},
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      config,
    };
    if (!isNetworkConnected()) {
      failWithNetworkError(request);
    }
    requests.push(request);
    contractViolations.push(...listContractViolations(request));
    const {
      data,
      status = data === undefined ? 204 : 200,
      headers = {},
    } = await dispatchRequest(request, routes);
    const response = { data: JSON.stringify(data), status, statusText: '', headers, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };

  return {
    on,
    once,
    findRequests: (pattern: string) => requests.filter(({ route }) => matchRoute(pattern, route)),
  };
}
