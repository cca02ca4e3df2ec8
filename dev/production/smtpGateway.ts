import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

export interface SmtpGateway {
  url: string;
  /** `content` has the headers and the body. */
  mails: {recipient: string; content: string}[];
  getLatestCode(phone: string): string | undefined;
  close(): void;
}

/** A real SMTP server on loopback that keeps the mail it receives. */
export async function startSmtpGateway(): Promise<SmtpGateway> {
  const mails: SmtpGateway['mails'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, {envelope}, acknowledge) => {
      const content = await text(stream);
      mails.push(...envelope.rcptTo.map(({address}) => ({recipient: address, content})));
      acknowledge();
    },
  });
  // A connection that a fault resets is reported here, which is fatal without a listener.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    getLatestCode: phone =>
      mails
        .findLast(mail => `+${mail.recipient}`.startsWith(`${phone}@`))
        ?.content.match(/^\d{6}\b/m)?.[0],
    close: () => smtpServer.close(),
  };
}
