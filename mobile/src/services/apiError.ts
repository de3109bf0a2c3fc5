import type { Schemas } from '@/types/api';

/** The server's codes, plus those for a request that got no problem document. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'offline' | 'unreachable' | 'timeout' | 'invalid_response';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly problem?: Schemas['Problem'],
  ) {
    super(problem ? `${code}: ${problem.detail}` : code);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
