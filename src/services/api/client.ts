import {
  create as createAxios,
  isAxiosError,
  isCancel,
  type AxiosAdapter,
  type AxiosResponse,
} from 'axios';

import { ApiError, type ApiErrorKind } from '@/lib/errors';

import type { ErrorBody } from './generated';
import { createClient, type Client } from './generated/client';

const DEFAULT_TIMEOUT_MS = 20_000;
/** For photos, batches and downloads, which are slow on a weak signal. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export type ApiClient = Client;

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Called only for routes that need a token. */
  getToken?: () => Promise<string>;
  /** Called after every request, with its error or `null`. */
  onSettled: (error: ApiError | null) => void;
}

function getErrorKind(status: number, hasErrorBody: boolean): ApiErrorKind {
  if (status === 429) {
    return 'rateLimited';
  }
  // A reply without the API's error body comes from a proxy, and decides nothing.
  if (status >= 500 || !hasErrorBody) {
    return 'unavailable';
  }
  return status === 401 ? 'unauthorized' : 'refused';
}

function convertErrorResponse({
  status,
  data,
  headers,
}: AxiosResponse<Partial<ErrorBody> | null>): ApiError {
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(
    getErrorKind(status, data?.code !== undefined),
    data?.code ?? `http_${status}`,
    data?.message ?? `The response has status ${status}`,
    retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  );
}

function isCaptivePortalPage(response: AxiosResponse): boolean {
  return String(response.headers['content-type']).startsWith('text/html');
}

/** Pass the result as `client` to the generated functions, which then reject with `ApiError`. */
export function createApiClient({
  apiUrl,
  httpAdapter,
  getToken,
  onSettled,
}: ApiClientOptions): ApiClient {
  const instance = createAxios({ adapter: httpAdapter, timeout: DEFAULT_TIMEOUT_MS });

  function throwError(error: ApiError): never {
    onSettled(error);
    throw error;
  }

  instance.interceptors.response.use(
    (response) => {
      if (isCaptivePortalPage(response)) {
        throwError(new ApiError('unreachable', 'unreachable', 'The response is an HTML page'));
      }
      onSettled(null);
      return response;
    },
    (error: unknown) => {
      // A cancelled request says nothing about the connection.
      if (isCancel(error) || !isAxiosError(error)) {
        throw error;
      }
      throwError(
        error.response
          ? convertErrorResponse(error.response)
          : new ApiError('unreachable', 'unreachable', error.message),
      );
    },
  );
  return createClient({ axios: instance, baseURL: apiUrl, auth: getToken, throwOnError: true });
}
