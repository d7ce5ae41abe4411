import { Controller } from '@nestjs/common';
import {
  accountsApi,
  AddressInput,
  ConfirmationInput,
  CredentialsInput,
  NewPasswordInput,
  PreferencesInput,
  RenewalInput,
  SignUpInput,
} from '@shopbell/shared/api/accounts';
import { Access, type Caller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { AccountsJobs } from './accounts.jobs';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';
import { SignUpService } from './sign-up.service';
import { presentUser, UserDirectory } from './user-directory';

@Controller()
export class AccountsController {
  constructor(
    private readonly signUps: SignUpService,
    private readonly signIns: SignInService,
    private readonly sessions: SessionsService,
    private readonly users: UserDirectory,
    private readonly jobs: AccountsJobs,
  ) {}

  @Serves(accountsApi.signUp, Access.anyone, { rate: 'mail' })
  async signUp(@Input() input: SignUpInput) {
    await this.signUps.signUp(input);
    return { email: input.email };
  }

  @Serves(accountsApi.resendCode, Access.anyone, { rate: 'mail' })
  async resendCode(@Input() { email }: AddressInput) {
    await this.jobs.requestCode({ email, purpose: 'confirm' });
    return { email };
  }

  @Serves(accountsApi.confirm, Access.anyone, { rate: 'credentials' })
  confirm(@Input() input: ConfirmationInput) {
    return this.signIns.confirm(input);
  }

  @Serves(accountsApi.logIn, Access.anyone, { rate: 'credentials' })
  logIn(@Input() input: CredentialsInput) {
    return this.signIns.logIn(input);
  }

  @Serves(accountsApi.requestReset, Access.anyone, { rate: 'mail' })
  async requestReset(@Input() { email }: AddressInput) {
    await this.jobs.requestCode({ email, purpose: 'reset' });
    return { email };
  }

  @Serves(accountsApi.setNewPassword, Access.anyone, { rate: 'credentials' })
  setNewPassword(@Input() input: NewPasswordInput) {
    return this.signIns.setNewPassword(input);
  }

  @Serves(accountsApi.refresh, Access.anyone)
  refresh(@Input() { refreshToken }: RenewalInput) {
    return this.sessions.refresh(refreshToken);
  }

  @Serves(accountsApi.logOut, Access.accountHolder)
  logOut(@CalledBy() caller: Caller) {
    return this.sessions.close(caller.sessionId);
  }

  @Serves(accountsApi.me, Access.signedIn)
  async me(@CalledBy() caller: Caller) {
    return presentUser(await this.users.get(caller.userId));
  }

  @Serves(accountsApi.setPreferences, Access.signedIn)
  async setPreferences(@CalledBy() caller: Caller, @Input() input: PreferencesInput) {
    return presentUser(await this.users.change(caller.userId, input));
  }
}
