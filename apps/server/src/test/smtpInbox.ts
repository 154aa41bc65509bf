import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `port` 0 picks a free port. */
export async function startSmtpInbox(port = 0) {
  const messages: { recipients: string[]; headers: string; body: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const [headers = '', ...paragraphs] = (await text(stream)).split('\r\n\r\n');
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, headers, body: paragraphs.join('\r\n\r\n') });
      done();
    },
  });
  const socketServer = server.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    port: (socketServer.address() as AddressInfo).port,
    messages,
    stopServer: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
