import axios, { AxiosError, AxiosHeaders } from 'axios';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

/** `droppedReply` lets the server apply the request, and then loses the response. */
export type FaultKind = 'unreachable' | 'timeout' | 'serverError' | 'rateLimited' | 'droppedReply';

export interface Fault {
  kind: FaultKind;
  /** The start of "METHOD /path", such as "POST /media". The default is every route. */
  route?: string;
  /** How many requests fail. The default is all of them. */
  requestCount?: number;
}

export function getRequestUrl(config: InternalAxiosRequestConfig): URL {
  return new URL(axios.getUri(config));
}

/** Returns "METHOD /path". */
export function getRoute(config: InternalAxiosRequestConfig): string {
  return `${config.method?.toUpperCase()} ${getRequestUrl(config).pathname}`;
}

export function matchesFault(fault: Fault, config: InternalAxiosRequestConfig): boolean {
  return fault.requestCount !== 0 && getRoute(config).startsWith(fault.route ?? '');
}

/** Returns the fault after it has failed one more request. */
export function decrementFault(fault: Fault): Fault {
  return fault.requestCount ? { ...fault, requestCount: fault.requestCount - 1 } : fault;
}

/** Returns or throws a response, as axios's own adapters do. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, data, headers }: { status: number; data: unknown; headers?: Record<string, string> },
): AxiosResponse {
  const response = { config, status, statusText: '', data, headers: new AxiosHeaders(headers) };
  if (config.validateStatus?.(status) ?? true) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

export async function sendWithFault(
  httpAdapter: AxiosAdapter,
  config: InternalAxiosRequestConfig,
  faultKind: FaultKind | null,
): Promise<AxiosResponse> {
  const createNetworkError = () =>
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});

  switch (faultKind) {
    case null:
      return httpAdapter(config);
    case 'unreachable':
      throw createNetworkError();
    case 'droppedReply':
      await Promise.allSettled([httpAdapter(config)]);
      throw createNetworkError();
    case 'timeout': {
      const message = `timeout of ${config.timeout}ms exceeded`;
      throw new AxiosError(message, AxiosError.ECONNABORTED, config, {});
    }
    case 'serverError':
      return settleResponse(config, {
        status: 503,
        data: { code: 'unavailable', message: 'Simulated server error' },
      });
    case 'rateLimited':
      return settleResponse(config, {
        status: 429,
        headers: { 'retry-after': '60' },
        data: {
          code: getRoute(config) === 'POST /reports' ? 'report_limit_reached' : 'rate_limited',
          message: 'Simulated rate limit',
        },
      });
  }
}
