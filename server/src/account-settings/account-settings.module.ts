import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { MailModule } from '../integrations/mail/mail.module';
import { LinkModule } from '../link/link.module';
import { AccountSettingsController } from './account-settings.controller';
import { DeletionService } from './deletion.service';
import { DevicesService } from './devices.service';
import { JobPurge } from './job-purge';
import { SupportService } from './support.service';

@Module({
  imports: [AccountsModule, LinkModule, MailModule],
  controllers: [AccountSettingsController],
  providers: [DeletionService, DevicesService, JobPurge, SupportService],
})
export class AccountSettingsModule {}
