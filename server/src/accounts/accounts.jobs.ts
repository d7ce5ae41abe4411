import { Injectable } from '@nestjs/common';
import { OnJob, Sweep, type JobKind } from '../common/jobs/declarations';
import { Jobs } from '../common/jobs/jobs';
import { Mailer } from '../integrations/mail/mailer';
import type { CodePurpose } from './entities/mailed-code.entity';
import { MailedCodesService } from './mailed-codes.service';
import { SessionsService } from './sessions.service';
import { UserDirectory } from './user-directory';

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
}

export const mailCodeJob: JobKind<CodeRequest> = { name: 'mail-code' };

@Injectable()
export class AccountsJobs {
  constructor(
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
    private readonly users: UserDirectory,
    private readonly codes: MailedCodesService,
    private readonly sessions: SessionsService,
  ) {}

  /** In the background, so that neither the answer nor its timing shows who has an account. */
  async requestCode(request: CodeRequest): Promise<void> {
    this.mailer.assertConfigured();
    await this.jobs.enqueue(mailCodeJob, request);
  }

  @OnJob(mailCodeJob)
  async mailCode({ email, purpose }: CodeRequest): Promise<void> {
    const user = await this.users.withAddress(email);
    if (user && (purpose === 'reset' || !user.confirmedAt)) await this.codes.send(user, purpose);
  }

  @Sweep('close-idle-sessions', '7 * * * *')
  closeIdleSessions(): Promise<void> {
    return this.sessions.closeIdle();
  }
}
