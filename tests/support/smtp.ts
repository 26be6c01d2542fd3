import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Spread `env` into the server's; set `refusing` to make it fail. */
export async function startSmtp() {
  const messages: { to: string[]; raw: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, done) => done(smtp.refusing ? new Error('Out of order') : null),
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
        done();
      });
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address() as AddressInfo;
  const smtp = {
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'alerts@acme-test.dev' },
    messages,
    refusing: false,
    /** The sign-in code in the latest message to this address. */
    codeFor: (email: string) =>
      messages.findLast(({ to }) => to.includes(email))?.raw.match(/code is (\d{6})/)?.[1],
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return smtp;
}
