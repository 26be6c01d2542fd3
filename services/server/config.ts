import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

const url = (...protocols: string[]) =>
  z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
  });
const webUrl = url('http', 'https').transform((text) => text.replace(/\/+$/, ''));
const PORT_RULE = 'must be a number from 0 to 65535';

/** The addresses of the proxies in front of the server. `true` means any on a private network. */
const trustProxy = z.string().transform((text, context): string[] => {
  const word = text.toLowerCase();
  if (['false', 'off', 'no', '0'].includes(word)) return [];
  if (['true', 'on', 'yes', '1'].includes(word)) return ['loopback', 'uniquelocal'];
  const addresses = word.split(/[\s,]+/);
  const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  if (addresses.every((entry) => address.safeParse(entry).success)) return addresses;
  context.addIssue({ code: 'custom', message: 'must be true, or the addresses of the proxies' });
  return z.NEVER;
});

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(8080),
  PUBLIC_URL: webUrl.optional(),
  TRUST_PROXY: trustProxy.default([]),
  CORS_ORIGINS: z
    .string()
    .transform((text) => text.split(/[\s,]+/))
    .pipe(z.array(webUrl))
    .default([]),
  DATA_DIR: z
    .string()
    .default('./data')
    .transform((dir) => path.resolve(dir)),
  DATABASE_URL: url('postgres', 'postgresql').optional(),
  SECRET_KEY: z
    .string()
    .min(32, 'must have 32 characters or more; try `openssl rand -hex 32`')
    .optional(),
  SMTP_URL: url('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  UPSTREAM_MIRROR: webUrl.optional(),
  NVD_API_KEY: z.string().optional(),
  GITHUB_TOKEN: z.string().optional(),
  AI_BASE_URL: webUrl.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  NOTICE: z.string().max(80).optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
});

export type Config = z.infer<typeof variables> & { PUBLIC_URL: string };

const COMPANIONS = [
  ['DATABASE_URL', 'SECRET_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['AI_BASE_URL', 'AI_MODEL'],
] as const;

/** Reads the settings from environment variables. A blank variable counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(
    Object.keys(variables.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = variables.safeParse(given);
  const problems = [
    ...(error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? []),
    ...COMPANIONS.filter(([name, needed]) => given[name] && !given[needed]).map(
      ([name, needed]) => `${needed} is required when ${name} is set`,
    ),
  ];
  if (!data || problems.length > 0) throw new OperatorError(problems.join('\n'));
  return { ...data, PUBLIC_URL: data.PUBLIC_URL ?? localUrl(data.HOST, data.PORT) };
}

/** The address at which this machine reaches a server that listens on `host`. */
export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
