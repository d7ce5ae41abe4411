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
import { CalledBy, Input, Route } from '../common/http/route';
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

  @Route(accountsApi.signUp, Access.anyone, { rate: 'mail' })
  async signUp(@Input() input: SignUpInput) {
    await this.signUps.signUp(input);
    return { email: input.email };
  }

  @Route(accountsApi.resendCode, Access.anyone, { rate: 'mail' })
  async resendCode(@Input() { email }: AddressInput) {
    await this.jobs.requestCode({ email, purpose: 'confirm' });
    return { email };
  }

  @Route(accountsApi.confirm, Access.anyone, { rate: 'credentials' })
  confirm(@Input() input: ConfirmationInput) {
    return this.signIns.confirm(input);
  }

  @Route(accountsApi.logIn, Access.anyone, { rate: 'credentials' })
  logIn(@Input() input: CredentialsInput) {
    return this.signIns.logIn(input);
  }

  @Route(accountsApi.requestReset, Access.anyone, { rate: 'mail' })
  async requestReset(@Input() { email }: AddressInput) {
    await this.jobs.requestCode({ email, purpose: 'reset' });
    return { email };
  }

  @Route(accountsApi.setNewPassword, Access.anyone, { rate: 'credentials' })
  setNewPassword(@Input() input: NewPasswordInput) {
    return this.signIns.setNewPassword(input);
  }

  @Route(accountsApi.refresh, Access.anyone)
  refresh(@Input() { refreshToken }: RenewalInput) {
    return this.sessions.refresh(refreshToken);
  }

  @Route(accountsApi.logOut, Access.accountHolder)
  logOut(@CalledBy() caller: Caller) {
    return this.sessions.close(caller.sessionId);
  }

  @Route(accountsApi.me, Access.signedIn)
  async me(@CalledBy() caller: Caller) {
    return presentUser(await this.users.get(caller.userId));
  }

  @Route(accountsApi.setPreferences, Access.signedIn)
  async setPreferences(@CalledBy() caller: Caller, @Input() input: PreferencesInput) {
    return presentUser(await this.users.change(caller.userId, input));
  }
}
