import type { ErrorCode } from '@/lib/contract/common';

/** A refusal whose message is written for the person who made the request. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** The same reply for what does not exist and for what belongs to someone else. */
export function notFound(what: string): ApiError {
  return new ApiError('not_found', `${what} not found`);
}

/** A problem that whoever runs the server must fix. It is printed without a stack. */
export class OperatorError extends Error {}

export function messageOf(error: unknown): string {
  if (error instanceof AggregateError && !error.message) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
