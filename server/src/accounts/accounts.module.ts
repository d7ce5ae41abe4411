import { Module } from '@nestjs/common';
import { MailModule } from '../integrations/mail/mail.module';
import { AccessTokens } from './access-tokens';
import { AccountsController } from './accounts.controller';
import { AccountsJobs } from './accounts.jobs';
import { MailedCodesService } from './mailed-codes.service';
import { SessionsService } from './sessions.service';
import { ShortCodes } from './short-codes';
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
    ShortCodes,
    SignInService,
    SignUpService,
    UserDirectory,
  ],
  exports: [AccessTokens, SessionsService, ShortCodes, SignInService, UserDirectory],
})
export class AccountsModule {}
