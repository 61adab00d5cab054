import type { RouteContract, RouteInput, RouteResponse } from '@wayfellow/core/contracts/route';
import { SECOND_MS } from '@wayfellow/core/dates';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { toRequestError } from './requestError';
import type { ClientServices } from './services';

const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

export type SendRequest = <Response>(config: AxiosRequestConfig) => Promise<Response>;

type InputArguments<Route extends RouteContract> = keyof RouteInput<Route> extends never
  ? []
  : [input: RouteInput<Route>];

/** Both methods reject with a RequestError. */
export interface Api {
  call<Route extends RouteContract>(
    route: Route,
    ...input: InputArguments<Route>
  ): Promise<RouteResponse<Route>>;
  /** For a request whose body is not JSON. */
  sendRequest: SendRequest;
}

interface UntypedInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function toRequestConfig(route: RouteContract, input: UntypedInput = {}): AxiosRequestConfig {
  const url = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  // Without this, axios labels an empty body as a form.
  const headers = input.body === undefined ? { 'Content-Type': false } : {};
  return { method: route.method, url, params: input.query, data: input.body, headers };
}

export function createApi(sendRequest: SendRequest): Api {
  return {
    call: (route, ...input) => sendRequest(toRequestConfig(route, input[0] as UntypedInput)),
    sendRequest,
  };
}

export function createPublicApi(services: Pick<ClientServices, 'apiUrl' | 'httpAdapter'>): Api {
  const http = axios.create({
    baseURL: services.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
  });
  return createApi(async (config) => {
    try {
      return (await http.request(config)).data;
    } catch (error) {
      throw isAxiosError(error) ? toRequestError(error.response) : error;
    }
  });
}
