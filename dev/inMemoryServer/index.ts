import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { UserProfile } from '@/services/api/generated';

import {
  decrementFault,
  getRequestUrl,
  getRoute,
  matchesFault,
  sendWithFault,
  settleResponse,
  type Fault,
} from '../standIns/faults';
import { FIXED_TOKEN } from './auth';
import { createResources } from './resources';
import { HttpError } from './routes';
import { createUser } from './users';

export interface LoggedRequest {
  /** "METHOD /path". */
  route: string;
  query: Record<string, string>;
  body: unknown;
}

export interface InMemoryServer extends ReturnType<typeof createResources> {
  httpAdapter: AxiosAdapter;
  /** Every request that left a phone, failed ones included. */
  requests: LoggedRequest[];
  /** `route` is the start of "METHOD /path". */
  listRequests(route: string): LoggedRequest[];
  setFault(fault: Fault | null): void;
  /** Applies requests to `route` but withholds their replies until the result is called. */
  holdReplies(route: string): () => void;
}

function parseRequest(config: InternalAxiosRequestConfig): LoggedRequest {
  const { data } = config;
  const query = Object.fromEntries(getRequestUrl(config).searchParams);
  const body = data instanceof FormData ? Object.fromEntries(data) : data && JSON.parse(data);
  return { route: getRoute(config), query, body };
}

export function createInMemoryServer(user: Partial<UserProfile> = {}): InMemoryServer {
  const resources = createResources(createUser(user));
  const routes = Object.values(resources).flatMap((resource) => resource.routes);
  const requests: LoggedRequest[] = [];
  const holds = new Map<string, Promise<void>>();
  let fault: Fault | null = null;

  async function runRoute(request: LoggedRequest, authorization: unknown): Promise<unknown> {
    const [method, pathname = ''] = request.route.split(' ');
    const route = routes.find((item) => item.method === method && item.pattern.test(pathname));
    if (!route) throw new HttpError(404, 'not_found');
    if (!route.isPublic) {
      if (authorization !== `Bearer ${FIXED_TOKEN}`) throw new HttpError(401, 'invalid_token');
      if (resources.auth.tokenError) throw new HttpError(401, resources.auth.tokenError);
    }
    return route.handle({ ...request, path: route.pattern.exec(pathname)?.groups ?? {} });
  }

  const handleRequest: AxiosAdapter = async (config) => {
    try {
      const result = await runRoute(parseRequest(config), config.headers.get('Authorization'));
      if (result === undefined) return settleResponse(config, { status: 204, data: '' });
      // Serialising keeps the phone from sharing objects with the server.
      const isFile = config.responseType === 'arraybuffer' || typeof result === 'string';
      return settleResponse(config, {
        status: 200,
        data: isFile ? result : JSON.stringify(result),
      });
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message, headers } = error;
      return settleResponse(config, { status, headers, data: { code, message } });
    }
  };

  return {
    ...resources,
    requests,
    listRequests: (route) => requests.filter((request) => request.route.startsWith(route)),
    setFault(nextFault) {
      fault = nextFault;
    },
    holdReplies(route) {
      let releaseReplies: () => void;
      holds.set(route, new Promise((resolve) => (releaseReplies = resolve)));
      return () => releaseReplies();
    },
    async httpAdapter(config) {
      requests.push(parseRequest(config));
      const activeFault = fault && matchesFault(fault, config) ? fault : null;
      if (activeFault) fault = decrementFault(activeFault);
      try {
        return await sendWithFault(handleRequest, config, activeFault?.kind ?? null);
      } finally {
        for (const [route, hold] of holds) if (getRoute(config).startsWith(route)) await hold;
      }
    },
  };
}
