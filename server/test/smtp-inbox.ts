import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  url: string;
  /** Returns the raw messages to `email`, oldest first. */
  getMessages(email: string): string[];
  getLatestCode(email: string): string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const deliveries: { recipient: string; message: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        deliveries.push(...envelope.rcptTo.map(({ address }) => ({ recipient: address, message })));
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  function getMessages(email: string): string[] {
    return deliveries.filter(({ recipient }) => recipient === email).map(({ message }) => message);
  }

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    getMessages,
    getLatestCode(email) {
      const code = getMessages(email)
        .at(-1)
        ?.match(/^Subject: (\d{6}) /m)?.[1];
      if (code === undefined) throw new Error(`The latest message to ${email} holds no code`);
      return code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
