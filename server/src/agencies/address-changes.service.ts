import { Injectable, Logger } from '@nestjs/common';
import { In, LessThan, MoreThan } from 'typeorm';
import { accountErrors, type UserDetails } from '@shopbell/shared/api/accounts';
import { agencyErrors, type AddressChange } from '@shopbell/shared/api/agencies';
import { INVITE_LIFETIME_DAYS } from '@shopbell/shared/api/invites';
import { DAY } from '@shopbell/shared/durations';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { MailedCodeEntity } from '../accounts/entities/mailed-code.entity';
import { UserEntity } from '../accounts/entities/user.entity';
import { MAX_GUESSES, ShortCodes } from '../accounts/short-codes';
import { presentUser, UserDirectory } from '../accounts/user-directory';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Mailer } from '../integrations/mail/mailer';
import { MEMBERSHIP_LOCK } from '../invites/invites.service';
import { newAddressLetter, oldAddressLetter } from './address-change.letters';
import { AddressChangeEntity } from './entities/address-change.entity';

/** An address changes only when the account's holder, logged in, enters the code that was mailed to it. */
@Injectable()
export class AddressChangesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shortCodes: ShortCodes,
    private readonly mailer: Mailer,
    private readonly users: UserDirectory,
  ) {}

  async request(
    { id: userId, language, email: oldEmail }: UserEntity,
    email: string,
    agencyId: string,
  ): Promise<void> {
    const { name } = await this.database.repository(AgencyEntity).findOneByOrFail({ id: agencyId });
    const change = { email, agencyName: name };
    const code = this.shortCodes.draw();
    await this.mailer.send(email, newAddressLetter(change, code)[language]);

    const codeHash = this.shortCodes.hash(code);
    const expiresAt = this.clock.after(INVITE_LIFETIME_DAYS * DAY);
    await this.changes().upsert({ userId, agencyId, email, codeHash, guesses: 0, expiresAt }, [
      'userId',
    ]);
    // A mailbox that no longer works is a common reason for the change.
    await this.mailer
      .send(oldEmail, oldAddressLetter(change)[language])
      .catch(() => Logger.warn({ msg: 'An old address was not told of a change', userId }));
  }

  /** The addresses that an agency is waiting on, by user. */
  async requestedBy(agencyId: string, userIds: string[]): Promise<Map<string, string>> {
    const changes = await this.changes().findBy({ agencyId, userId: In(userIds), ...this.live() });
    return new Map(changes.map(({ userId, email }) => [userId, email]));
  }

  async requestedOf(userId: string): Promise<AddressChange | null> {
    const change = await this.changes().findOne({
      where: { userId, ...this.live() },
      relations: { agency: true },
    });
    return change && { email: change.email, agencyName: change.agency.name };
  }

  async confirm(userId: string, code: string): Promise<UserDetails> {
    const user = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const live = { userId, ...this.live() };
      const change = await this.changes().findOneBy({
        ...live,
        codeHash: this.shortCodes.hash(code),
      });
      if (!change) await this.changes().increment(live, 'guesses', 1);
      return change && this.apply(change);
    });
    // Thrown out here, so that the wrong guess stays counted.
    if (!user) throw AppError.onField('code', accountErrors.wrong_code);
    return presentUser(user);
  }

  async withdraw(request: { userId: string; agencyId?: string }): Promise<void> {
    await this.changes().delete(request);
  }

  private async apply({ userId, email }: AddressChangeEntity): Promise<UserEntity> {
    // Checked only now, so that nobody but the mailbox's holder learns whether it has an account.
    const earlier = await this.users.withAddress(email);
    if (earlier?.confirmedAt) throw new AppError(agencyErrors.address_taken);
    if (earlier) await this.database.repository(UserEntity).delete(earlier.id);
    await this.database.repository(MailedCodeEntity).delete({ userId });
    await this.withdraw({ userId });
    return this.users.change(userId, { email });
  }

  private live() {
    return { guesses: LessThan(MAX_GUESSES), expiresAt: MoreThan(this.clock.now()) };
  }

  private changes() {
    return this.database.repository(AddressChangeEntity);
  }
}
