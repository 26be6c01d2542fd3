import { z } from 'zod';
import { FALCON_REGIONS, type CredentialsOf, type FalconRegion } from '@/lib/domain/integrations';
import { MINUTE, SECOND } from '@/lib/domain/time';
import type { HttpResponse } from '../../net/http-response';
import type { Io } from '../../net/io';
import { failureOfStatus, UpstreamError } from '../../net/upstream-error';

export const HOSTS: Record<FalconRegion, string> = {
  'us-1': 'api.crowdstrike.com',
  'us-2': 'api.us-2.crowdstrike.com',
  'us-3': 'api.us-3.crowdstrike.com',
  'eu-1': 'api.eu-1.crowdstrike.com',
  'us-gov-1': 'api.laggar.gcw.crowdstrike.com',
  'us-gov-2': 'api.us-gov-2.crowdstrike.mil',
};

export type Token = { value: string; region: FalconRegion; renewAt: number };

const tokenReply = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.number().positive(),
});

export const isRedirect = ({ status }: HttpResponse): boolean => status >= 300 && status < 400;

function namedRegion(response: HttpResponse): FalconRegion | undefined {
  const name = response.header('x-cs-region')?.toLowerCase();
  return FALCON_REGIONS.find((region) => region === name);
}

/** Where a redirect points. Its `Location` is never followed: the secret goes to known hosts only. */
export async function redirectedRegion(response: HttpResponse): Promise<FalconRegion> {
  await response.discard();
  const region = namedRegion(response);
  if (region) return region;
  throw new UpstreamError('bad-response', 'Falcon redirected to a region that is not supported');
}

/** Falcon's header is the Unix time, in seconds, at which to try again. */
export function rateLimitWait(io: Io, response: HttpResponse): number | undefined {
  const retryAt = Number(response.header('x-ratelimit-retryafter')) * SECOND;
  if (response.status !== 429 || !retryAt) return undefined;
  return Math.min(Math.max(retryAt - io.now().getTime(), SECOND), MINUTE);
}

async function refusal(response: HttpResponse, region: FalconRegion): Promise<UpstreamError> {
  const { status } = response;
  if (![400, 401, 403].includes(status)) {
    await response.discard();
    return new UpstreamError(failureOfStatus(status), `Falcon answered ${status} at sign-in`);
  }
  if (status === 403 && (await response.text()).includes('authorization failed')) {
    return new UpstreamError(
      'auth',
      "Falcon refused this server's address. Add it to the IP allowlist in the Falcon console.",
    );
  }
  await response.discard();
  const what = status === 400 ? 'client ID' : 'client ID and secret';
  return new UpstreamError(
    'auth',
    `Falcon did not accept the ${what} in ${region}. Copy both again; a government cloud must also be chosen as the region.`,
  );
}

/** Signs in, in the tenant's own region when Falcon names another than `asked`. */
export async function requestToken(
  io: Io,
  credentials: CredentialsOf<'endpoint'>,
  asked: FalconRegion,
): Promise<Token> {
  const signIn = (region: FalconRegion) =>
    io.http.request({
      url: `https://${HOSTS[region]}/oauth2/token`,
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded', accept: 'application/json' },
      body: new URLSearchParams({
        client_id: credentials.clientId,
        client_secret: credentials.clientSecret,
      }).toString(),
      redirect: 'manual',
      maxBytes: 2 ** 20,
      signal: io.signal,
      retryDelayMs: (response) => rateLimitWait(io, response),
    });

  let region = asked;
  let response = await signIn(region);
  if (isRedirect(response)) {
    region = await redirectedRegion(response);
    response = await signIn(region);
  }
  if (response.status >= 300) throw await refusal(response, region);
  const reply = tokenReply.safeParse(await response.json());
  if (!reply.success) throw new UpstreamError('bad-response', 'Falcon sent no access token');
  return {
    value: reply.data.access_token,
    region: namedRegion(response) ?? region,
    renewAt: io.now().getTime() + reply.data.expires_in * SECOND - MINUTE,
  };
}
