import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import { LessThan, MoreThan } from 'typeorm';
import { accountErrors, type SignedIn } from '@shopbell/shared/api/accounts';
import { inviteErrors, type JoinInput } from '@shopbell/shared/api/invites';
import { UserEntity } from '../accounts/entities/user.entity';
import { MAX_GUESSES, ShortCodes } from '../accounts/short-codes';
import { SignInService } from '../accounts/sign-in.service';
import { UserDirectory } from '../accounts/user-directory';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { InviteEntity } from './entities/invite.entity';
import { MEMBERSHIP_LOCK } from './invites.service';
import { PlacesService } from './places.service';

/** Turns a mailed code into a new account. The code never opens or changes an existing one. */
@Injectable()
export class JoiningService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly shortCodes: ShortCodes,
    private readonly users: UserDirectory,
    private readonly signIns: SignInService,
    private readonly places: PlacesService,
  ) {}

  async join(input: JoinInput): Promise<SignedIn> {
    const passwordHash = await hash(input.password);
    const signedIn = await this.database.exclusively(MEMBERSHIP_LOCK, async () => {
      const invites = await this.guess(input);
      if (invites.length === 0) return null;
      const { id } = await this.openAccount(input, passwordHash);
      for (const invite of invites) await this.places.take(id, invite);
      return this.signIns.admit(await this.users.get(id), input);
    });
    // Thrown out here, so that the wrong guess stays counted.
    if (!signedIn) throw AppError.onField('code', accountErrors.wrong_code);
    return signedIn;
  }

  private async guess({ email, code }: JoinInput): Promise<InviteEntity[]> {
    const invites = this.database.repository(InviteEntity);
    const live = { email, guesses: LessThan(MAX_GUESSES), expiresAt: MoreThan(this.clock.now()) };
    const opened = await invites.find({
      where: { ...live, codeHash: this.shortCodes.hash(code) },
      relations: { shop: true, agency: true },
    });
    if (opened.length === 0) await invites.increment(live, 'guesses', 1);
    return opened;
  }

  private async openAccount({ email, language = 'en' }: JoinInput, passwordHash: string) {
    const users = this.database.repository(UserEntity);
    const earlier = await this.users.withAddress(email);
    if (earlier?.confirmedAt) throw new AppError(inviteErrors.account_exists);
    // A sign-up that was never confirmed may have been a stranger's.
    if (earlier) await users.delete(earlier.id);
    const now = this.clock.now();
    return users.save({
      email,
      passwordHash,
      language,
      role: 'staff',
      confirmedAt: now,
      createdAt: now,
    });
  }
}
