import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import type { SignUpInput } from '@shopbell/shared/api/accounts';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Mailer } from '../integrations/mail/mailer';
import { alreadyRegisteredLetter } from './account.letters';
import type { UserEntity } from './entities/user.entity';
import { MailedCodesService } from './mailed-codes.service';

@Injectable()
export class SignUpService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codes: MailedCodesService,
    private readonly mailer: Mailer,
  ) {}

  /** Answers alike for a new and a known address. Only the inbox learns which it was. */
  async signUp({ email, password, language = 'en' }: SignUpInput): Promise<void> {
    this.mailer.assertConfigured();
    // An address belongs to nobody until it is confirmed, so a later sign-up takes it over.
    const [unconfirmed] = await this.database.rows<UserEntity>(
      `INSERT INTO users (email, "passwordHash", language, role, "createdAt") VALUES ($1, $2, $3, 'owner', $4)
       ON CONFLICT (email) DO UPDATE SET "passwordHash" = $2, language = $3 WHERE users."confirmedAt" IS NULL
       RETURNING *`,
      [email, await hash(password), language, this.clock.now()],
    );
    if (unconfirmed) await this.codes.send(unconfirmed, 'confirm');
    else await this.mailer.send(email, alreadyRegisteredLetter[language]);
  }
}
