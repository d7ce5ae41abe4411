import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import {
  accountErrors,
  type ConfirmationInput,
  type CredentialsInput,
  type NewPasswordInput,
  type SignedIn,
} from '@shopbell/shared/api/accounts';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { randomToken } from '../common/security/tokens';
import type { UserEntity } from './entities/user.entity';
import { MailedCodesService } from './mailed-codes.service';
import { SessionsService, type Device } from './sessions.service';
import { presentUser, UserDirectory } from './user-directory';

/** The three ways to a session: a password, a confirmation code, and a reset code. */
@Injectable()
export class SignInService {
  // Checked in place of a missing hash, so that an unknown address takes as long to refuse.
  private readonly unmatchableHash = hash(randomToken());

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UserDirectory,
    private readonly codes: MailedCodesService,
    private readonly sessions: SessionsService,
  ) {}

  async logIn(input: CredentialsInput): Promise<SignedIn> {
    const user = await this.checkPassword(input);
    if (!user.confirmedAt) throw new AppError(accountErrors.email_unconfirmed);
    return this.admit(user, input);
  }

  async confirm(input: ConfirmationInput): Promise<SignedIn> {
    const { id, passwordHash } = await this.checkPassword(input);
    if (!(await this.codes.redeem(id, 'confirm', input.code)))
      throw AppError.onField('code', accountErrors.wrong_code);
    // The hash is written back in case a stranger's sign-up replaced it meanwhile.
    return this.admit(
      await this.users.change(id, { passwordHash, confirmedAt: this.clock.now() }),
      input,
    );
  }

  async setNewPassword(input: NewPasswordInput): Promise<SignedIn> {
    const passwordHash = await hash(input.password);
    const user = await this.users.withAddress(input.email);
    if (!user || !(await this.codes.redeem(user.id, 'reset', input.code))) {
      throw AppError.onField('code', accountErrors.wrong_code);
    }
    return this.database.transaction(async () => {
      await this.sessions.closeAll(user.id);
      const confirmedAt = user.confirmedAt ?? this.clock.now();
      return this.admit(await this.users.change(user.id, { passwordHash, confirmedAt }), input);
    });
  }

  async admit(user: UserEntity, device: Device): Promise<SignedIn> {
    return { ...(await this.sessions.open(user.id, device)), user: presentUser(user) };
  }

  private async checkPassword({ email, password }: CredentialsInput): Promise<UserEntity> {
    const user = await this.users.withAddress(email);
    const matches = await verify(user?.passwordHash ?? (await this.unmatchableHash), password);
    if (!user || !matches) throw new AppError(accountErrors.wrong_credentials);
    return user;
  }
}
