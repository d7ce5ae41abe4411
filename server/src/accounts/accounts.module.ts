import { Module } from '@nestjs/common';
import { MailModule } from '../integrations/mail/mail.module';
import { AccessTokens } from './access-tokens';
import { AccountsController } from './accounts.controller';
import { AccountsJobs } from './accounts.jobs';
import { MailedCodesService } from './mailed-codes.service';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';
import { SignUpService } from './sign-up.service';
import { UserDirectory } from './user-directory';

@Module({
  imports: [MailModule],
  controllers: [AccountsController],
  providers: [
    AccessTokens,
    AccountsJobs,
    MailedCodesService,
    SessionsService,
    SignInService,
    SignUpService,
    UserDirectory,
  ],
  exports: [AccessTokens, UserDirectory],
})
export class AccountsModule {}
