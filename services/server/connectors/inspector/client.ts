import { Inspector2Client } from '@aws-sdk/client-inspector2';
import type { CredentialsOf } from '@/lib/domain/integrations';
import { MINUTE } from '@/lib/domain/time';
import type { Io } from '../../net/io';
import { failureOfStatus, UpstreamError } from '../../net/upstream-error';
import { quote } from '../failures';

// AWS's SDK is given its credentials, and pinned to a release that supports Node 20.
process.env.AWS_EC2_METADATA_DISABLED = 'true';
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const MAX_REPLY_BYTES = 32 * 2 ** 20;

const BAD_KEY =
  'AWS does not know this access key ID, or the region is not enabled in its account.';
const BAD_SECRET =
  "AWS did not accept the secret access key. Copy it again, and check this server's clock.";
const AUTH_ERRORS = new Map([
  ['UnrecognizedClientException', BAD_KEY],
  ['InvalidClientTokenId', BAD_KEY],
  ['InvalidSignatureException', BAD_SECRET],
  ['IncompleteSignatureException', BAD_SECRET],
  ['SignatureDoesNotMatch', BAD_SECRET],
]);

type SignedRequest = {
  hostname: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
};

/** Hands the SDK's signed requests to our client, so that its mirror, proxy and limits hold. */
function requestHandler(io: Io) {
  return {
    async handle({ hostname, path, headers, body }: SignedRequest) {
      // The client derives `host` from the address, which is the signed one unless it is mirrored.
      const { host, ...signed } = headers;
      const response = await io.http.request({
        url: `https://${hostname}${path}`,
        method: 'POST',
        secretHeaders: signed,
        body,
        maxBytes: MAX_REPLY_BYTES,
        timeoutMs: MINUTE,
        signal: io.signal,
      });
      const text = await response.text();
      // The SDK reads an empty body as an empty list, which would look like an all-clear.
      if (response.status < 300 && !text.trim()) {
        throw new UpstreamError('bad-response', 'The reply from Amazon Inspector is empty');
      }
      const replyHeaders = Object.keys(response.headers).map((name) => [
        name,
        response.header(name),
      ]);
      return {
        response: {
          statusCode: response.status,
          headers: Object.fromEntries(replyHeaders),
          body: Buffer.from(text),
        },
      };
    },
  };
}

/** Every setting is given, so that nothing comes from the server's environment, files or metadata. */
export function inspectorClient(
  io: Io,
  credentials: CredentialsOf<'cloud'>,
  region: string,
): Inspector2Client {
  return new Inspector2Client({
    region,
    credentials: { ...credentials },
    credentialDefaultProvider: () => () => {
      throw new UpstreamError('auth', 'Enter an access key for Amazon Inspector');
    },
    defaultsMode: 'standard',
    authSchemePreference: ['sigv4'],
    ignoreConfiguredEndpointUrls: true,
    useFipsEndpoint: false,
    useDualstackEndpoint: false,
    // Our client retries.
    maxAttempts: 1,
    retryMode: 'standard',
    requestHandler: requestHandler(io),
  });
}

/** What the SDK threw for `action`, as one of our five failures. */
export function failureOf(error: unknown, action: string, secrets: string[]): unknown {
  if (error instanceof UpstreamError || !(error instanceof Error)) return error;
  const refusal = AUTH_ERRORS.get(error.name);
  if (refusal) return new UpstreamError('auth', refusal);
  const status = (error as { $metadata?: { httpStatusCode?: number } }).$metadata?.httpStatusCode;
  if (status === 403) {
    return new UpstreamError(
      'permission',
      `The access key lacks the permission "inspector2:${action}".`,
    );
  }
  if (!status || status < 300) {
    return new UpstreamError('bad-response', 'The reply from Amazon Inspector could not be read');
  }
  return new UpstreamError(
    failureOfStatus(status),
    `Amazon Inspector answered ${status}: ${quote(error.message.split('\n')[0] ?? '', secrets)}`,
  );
}
