export type UpstreamFailure =
  'auth' | 'permission' | 'rate-limited' | 'unavailable' | 'bad-response';

/** How a source, vendor or model failed. Users see the message, so it holds no secret. */
export class UpstreamError extends Error {
  constructor(
    readonly kind: UpstreamFailure,
    message: string,
  ) {
    super(message);
  }
}

export function failureOfStatus(status: number): UpstreamFailure {
  if (status === 401) return 'auth';
  if (status === 403) return 'permission';
  if (status === 429) return 'rate-limited';
  return status >= 500 || status === 408 ? 'unavailable' : 'bad-response';
}
