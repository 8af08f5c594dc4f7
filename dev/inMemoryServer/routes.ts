/** The shape of a generated `…Data` type. */
interface Operation {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

/** A multipart `body` is an object of its parts. Path and query values arrive as strings. */
export interface RouteRequest<Data extends Operation = Operation> {
  body: Data['body'];
  path: Record<keyof NonNullable<Data['path']>, string>;
  query: Partial<Record<keyof NonNullable<Data['query']>, string>>;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  pattern: RegExp;
  isPublic: boolean;
  handle(request: RouteRequest): unknown;
}

/** Thrown by a route to answer with the API's error shape. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(`${status} ${code}`);
  }
}

/** Takes an operation's generated `…Data` and `…Response` types. Returning nothing answers 204. */
export function defineRoute<Data extends Operation, Response>(
  method: Route['method'],
  url: Data['url'],
  handle: (request: RouteRequest<Data>) => Response | Promise<Response>,
  { isPublic = false } = {},
): Route {
  const pattern = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return { method, pattern, isPublic, handle };
}
