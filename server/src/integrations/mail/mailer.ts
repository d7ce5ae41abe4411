import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { commonErrors } from '@shopbell/shared/api/errors';
import { SECOND } from '@shopbell/shared/durations';
import { AppError } from '../../common/app-error';
import { Settings } from '../../common/config/settings';

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Letter {
  subject: string;
  text: string;
  replyTo?: string;
}

const TIMEOUT = 8 * SECOND;

@Injectable()
export class Mailer {
  constructor(private readonly settings: Settings) {}

  assertConfigured(): void {
    if (!this.settings.SMTP_URL || !this.settings.MAIL_FROM)
      throw new AppError(commonErrors.mail_not_configured);
  }

  async send(address: string, letter: Letter): Promise<void> {
    this.assertConfigured();
    const transport = createTransport({
      url: this.settings.SMTP_URL,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    });
    try {
      await transport.sendMail({
        ...letter,
        from: this.settings.MAIL_FROM,
        to: { name: '', address },
      });
    } catch (cause) {
      throw new AppError(commonErrors.mail_failed, { cause });
    }
  }
}
