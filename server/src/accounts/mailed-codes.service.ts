import { Injectable } from '@nestjs/common';
import { LessThan, MoreThan } from 'typeorm';
import { CODE_LIFETIME_MINUTES } from '@shopbell/shared/api/accounts';
import { MINUTE } from '@shopbell/shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Mailer } from '../integrations/mail/mailer';
import { codeLetter } from './account.letters';
import { MailedCodeEntity, type CodePurpose } from './entities/mailed-code.entity';
import type { UserEntity } from './entities/user.entity';
import { MAX_GUESSES, ShortCodes } from './short-codes';

@Injectable()
export class MailedCodesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shortCodes: ShortCodes,
    private readonly mailer: Mailer,
  ) {}

  /** Voids the user's earlier code for the same purpose. */
  async send(user: UserEntity, purpose: CodePurpose): Promise<void> {
    const code = this.shortCodes.draw();
    const codeHash = this.shortCodes.hash(code);
    const expiresAt = this.clock.after(CODE_LIFETIME_MINUTES * MINUTE);
    await this.database
      .repository(MailedCodeEntity)
      .upsert({ userId: user.id, purpose, codeHash, guesses: 0, expiresAt }, ['userId', 'purpose']);
    await this.mailer.send(user.email, codeLetter(purpose, code)[user.language]);
  }

  /** Uses the code up, and says whether it was right. */
  async redeem(userId: string, purpose: CodePurpose, code: string): Promise<boolean> {
    const codes = this.database.repository(MailedCodeEntity);
    // Counted before it is compared, so that simultaneous guesses cannot pass the limit.
    const live = {
      userId,
      purpose,
      guesses: LessThan(MAX_GUESSES),
      expiresAt: MoreThan(this.clock.now()),
    };
    const counted = await codes.increment(live, 'guesses', 1);
    if (!counted.affected) return false;
    const used = await codes.delete({ userId, purpose, codeHash: this.shortCodes.hash(code) });
    return used.affected === 1;
  }
}
