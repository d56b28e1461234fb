import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. It delivers each message to onMessage only. */
export async function startSmtpInbox(
  onMessage: (address: string, text: string) => void,
) {
  const inbox = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        envelope.rcptTo.forEach(({ address }) => onMessage(address, text));
        callback();
      }, callback);
    },
  });
  inbox.on('error', error => console.error(`SMTP inbox: ${error.message}`));
  const server = inbox.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise<void>(resolve => inbox.close(resolve)),
  };
}
