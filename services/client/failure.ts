import type { ErrorCode } from '@/lib/contract/common';

/** The server's codes, plus `offline` (no reply in time) and `bad_reply` (not the contract's). */
export type FailureCode = ErrorCode | 'offline' | 'bad_reply';

/** A call that did not succeed. Its message is written to be shown. */
export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}

/** A sentence for the user about any error. */
export function failureText(error: unknown): string {
  const text = error instanceof Error && error.message ? error.message : 'Something went wrong';
  return text.charAt(0).toUpperCase() + text.slice(1);
}
