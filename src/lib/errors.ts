export type ApiErrorKind =
  /** No answer from the server: no signal, a timeout, or a network that reaches nothing. */
  | 'unreachable'
  /** The server failed; the same request may succeed later. */
  | 'unavailable'
  | 'rateLimited'
  | 'unauthorized'
  /** The server understood the request and will never accept it unchanged. */
  | 'refused';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly code: string,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

export class StorageWriteError extends Error {}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unreachable';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

const MESSAGES_BY_KIND: Record<ApiErrorKind, string> = {
  unreachable: 'Can’t reach Shoalbook. Check your signal and try again.',
  unavailable: 'Shoalbook is having trouble right now. Try again in a moment.',
  rateLimited: 'That was a lot at once. Wait a little and try again.',
  unauthorized: 'Please sign in again to continue.',
  refused: 'Shoalbook couldn’t accept that. Check it and try again.',
};

const COMMON_MESSAGES_BY_CODE: Record<string, string> = {
  not_found: 'This is no longer available.',
  forbidden: 'Your account doesn’t have access to this.',
};

/** Words `error` for the user. `messagesByCode` holds the codes that one action can meet. */
export function describeError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (error instanceof ApiError) {
    return (
      messagesByCode[error.code] ??
      COMMON_MESSAGES_BY_CODE[error.code] ??
      MESSAGES_BY_KIND[error.kind]
    );
  }
  if (error instanceof StorageWriteError) {
    return 'Couldn’t save on your phone. Free up some space and try again.';
  }
  return 'Something went wrong. Try again.';
}
