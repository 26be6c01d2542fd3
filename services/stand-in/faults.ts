import type { FastifyInstance } from 'fastify';

export type Fault = {
  /** Tested against `/host/path?query`. */
  match: RegExp;
  /** How many matching requests pass before it begins. */
  after?: number;
  /** How many requests it hits; all by default. */
  times?: number;
} & (
  | { status: number; body?: string | Buffer; headers?: Record<string, string> }
  /** `drop` closes the connection, `hang` never answers, `cut` closes it partway through `body`. */
  | { network: 'drop' | 'hang' | 'cut'; body?: string | Buffer }
);

export type SeenRequest = { method: string; url: string; headers: Record<string, unknown> };

export type Faults = {
  /** Replaces the replies to matching requests. Also serves a file of a test's own, with status 200. */
  inject(fault: Fault): void;
  clearFaults(): void;
  /** The latest requests, oldest first. */
  requests: SeenRequest[];
};

const KEPT_REQUESTS = 10_000;

export function registerFaults(app: FastifyInstance): Faults {
  let faults: { fault: Fault; seen: number }[] = [];
  const requests: SeenRequest[] = [];

  app.addHook('onRequest', async ({ method, url, headers }, reply) => {
    if (requests.push({ method, url, headers }) > KEPT_REQUESTS) requests.shift();
    const fault = faults.find((entry) => {
      if (!entry.fault.match.test(url)) return false;
      const { after = 0, times = Infinity } = entry.fault;
      entry.seen++;
      return entry.seen > after && entry.seen <= after + times;
    })?.fault;
    if (!fault) return;
    if ('status' in fault)
      return reply
        .status(fault.status)
        .headers(fault.headers ?? {})
        .send(fault.body ?? '');
    reply.hijack();
    if (fault.network === 'drop') reply.raw.destroy();
    if (fault.network === 'cut') reply.raw.write(fault.body ?? '{"', () => reply.raw.destroy());
  });

  return {
    inject: (fault) => void faults.push({ fault, seen: 0 }),
    clearFaults: () => void (faults = []),
    requests,
  };
}
