import {
  getSuccessStatus,
  type RouteContract,
  type RouteInput,
  type RouteResponse,
} from '@wayfellow/core/contracts/route';
import { SECOND_MS } from '@wayfellow/core/dates';
import {
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { activeLocale } from '@/locales/activeLocale';
import type { ClientServices } from '@/services/clientServices';
import { parseResponse } from './parseResponse';
import { createNetworkError, isNotFound, toRequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

type SendRequest = (config: AxiosRequestConfig) => Promise<Pick<AxiosResponse, 'status' | 'data'>>;

/** `config` is for a request whose body is not JSON. */
type InputArguments<Route extends RouteContract> = keyof RouteInput<Route> extends never
  ? [input?: Record<string, never>, config?: AxiosRequestConfig]
  : [input: RouteInput<Route>, config?: AxiosRequestConfig];

/** Both methods reject with a RequestError. */
export interface Api {
  /** Resolves only with a response that matches the route's contract. */
  call<Route extends RouteContract>(
    route: Route,
    ...input: InputArguments<Route>
  ): Promise<RouteResponse<Route>>;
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
  async function call(
    route: RouteContract,
    input?: UntypedInput,
    config?: AxiosRequestConfig,
  ): Promise<unknown> {
    try {
      const { status, data } = await sendRequest({ ...toRequestConfig(route, input), ...config });
      if (status !== getSuccessStatus(route)) throw createNetworkError();
      return route.response && parseResponse(route.response, data);
    } catch (error) {
      // What was to be deleted is gone, possibly through an attempt whose response was lost.
      if (route.method === 'DELETE' && !route.response && isNotFound(error)) return undefined;
      throw error;
    }
  }
  return { call: call as Api['call'], sendRequest };
}

export function createPublicApi(services: Pick<ClientServices, 'apiUrl' | 'httpAdapter'>): Api {
  let http: AxiosInstance | undefined;
  return createApi(async (config) => {
    // Created here, so that the first screen does not wait for axios's modules.
    http ??= createAxios({
      baseURL: services.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      adapter: services.httpAdapter,
    });
    try {
      const headers = { 'Accept-Language': activeLocale.getState().language, ...config.headers };
      return await http.request({ ...config, headers });
    } catch (error) {
      throw isAxiosError(error) ? toRequestError(error.response) : error;
    }
  });
}
