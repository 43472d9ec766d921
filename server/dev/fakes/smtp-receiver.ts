import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from '../listening-port.ts';
import type { Outbox } from './outbox.ts';

interface SmtpReceiver {
  url: string;
  close(): void;
}

/** Starts an SMTP server on loopback that delivers every mail to `outbox`. */
export async function startSmtpReceiver(outbox: Outbox, port = 0): Promise<SmtpReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then((rawMail) => PostalMime.parse(rawMail))
        .then((mail) => {
          for (const { address } of session.envelope.rcptTo) {
            outbox.recordMessage({ channel: 'mail', to: address, body: mail.text?.trim() ?? '' });
          }
          callback();
        }, callback);
    },
  });
  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `smtp://127.0.0.1:${getListeningPort(server)}`, close: () => smtpServer.close() };
}
