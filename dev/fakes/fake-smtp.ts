import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { suffer, type Faults } from './faults';

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

export class FakeSmtp {
  readonly inbox: SentMail[] = [];
  onMail?: (mail: SentMail) => void;

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => void this.receive(stream, session).then(() => done(), done),
  });

  constructor(private readonly faults: Faults) {}

  /** Gives the settings that point the server here. */
  async start(): Promise<Record<string, string>> {
    const socket = this.server.listen(0, '127.0.0.1');
    await once(socket, 'listening');
    const { port } = socket.address() as AddressInfo;
    return { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Shopbell <hello@shopbell.test>' };
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }

  private async receive(stream: Readable, { envelope }: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await simpleParser(stream);
    const fault = this.faults.take('smtp');
    const failed = fault && (await suffer(fault));
    if (!failed || fault.afterEffect) {
      const mail = { to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text };
      this.inbox.push(mail);
      this.onMail?.(mail);
    }
    if (failed) throw new Error('Mailbox unavailable');
  }
}
